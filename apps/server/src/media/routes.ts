import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { MEDIA_TYPES, type MediaDeclaration } from '@tutanak/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { reportFolder } from '../report-store/files.ts';
import type { MediaKey } from '../report-store/media-rows.ts';
import type { Services } from '../services.ts';
import { parseChunk, readChunkBody, type ChunkBody } from './chunk.ts';
import { makeThumbnail, viewUploadedItem } from './downloads.ts';
import { declareItem, removeItem } from './items.ts';
import { mediaDeclaration, mediaParams, uploadQuery } from './schemas.ts';
import { requireLiveUrl, type UploadQuery } from './upload-url.ts';
import { receiveChunk } from './uploads.ts';

export async function mediaRoutes(app: FastifyInstance, services: Services): Promise<void> {
  // Its own Cache-Control says "public", and would replace the one that every signed-in answer has.
  await app.register(fastifyStatic, { serve: false, cacheControl: false, contentType: false });

  app.put<{ Params: MediaKey; Body: MediaDeclaration }>(
    '/v1/reports/:reportId/media/:mediaId',
    { schema: { params: mediaParams, body: mediaDeclaration } },
    ({ caller, params, body }) => declareItem(services, caller.userId, params, body),
  );

  app.delete<{ Params: MediaKey }>(
    '/v1/reports/:reportId/media/:mediaId',
    { schema: { params: mediaParams } },
    ({ caller, params }) => removeItem(services, caller.userId, params),
  );

  app.get<{ Params: MediaKey }>(
    '/v1/reports/:reportId/media/:mediaId',
    { schema: { params: mediaParams } },
    ({ caller, params }, reply) => {
      const { id, kind } = viewUploadedItem(services, caller.userId, params);
      return reply
        .type(MEDIA_TYPES[kind])
        .sendFile(id, resolve(reportFolder(services, params.reportId)));
    },
  );

  app.get<{ Params: MediaKey }>(
    '/v1/reports/:reportId/media/:mediaId/thumbnail',
    { schema: { params: mediaParams } },
    async ({ caller, params }, reply) => {
      const thumbnail = await makeThumbnail(services, caller.userId, params);
      return reply.type(MEDIA_TYPES.photo).send(thumbnail);
    },
  );
}

/** Open to whoever holds a signed URL. */
export async function uploadRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.removeAllContentTypeParsers();
  // The request outlives a refusal of its body, so that the refusal can be answered.
  app.addContentTypeParser('*', ({ raw }: FastifyRequest) =>
    readChunkBody(raw.iterator({ destroyOnReturn: false })),
  );

  app.put<{ Params: MediaKey; Querystring: UploadQuery; Body: ChunkBody | undefined }>(
    '/v1/uploads/:reportId/:mediaId',
    {
      schema: { params: mediaParams, querystring: uploadQuery },
      // Before the body is read, so that a stranger cannot make the server hold a megabyte.
      onRequest: async ({ params, query }) => requireLiveUrl(services, params, query),
    },
    async ({ params, headers, body }) => ({
      offset: await receiveChunk(services, params, parseChunk(headers['content-range'], body)),
    }),
  );
}
