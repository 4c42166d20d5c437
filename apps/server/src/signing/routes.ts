import type { SignedVersionWrite } from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import { reportParams, type ReportParams } from '../http/validation.ts';
import { disputeSigning } from '../reports/guest.ts';
import type { Services } from '../services.ts';
import { signedVersionWrite } from './schemas.ts';
import { saveSignedVersion } from './sign.ts';

// Two whole sections and two signatures can outgrow the limit of an ordinary body.
const MAX_SIGNED_VERSION_BYTES = 128 * 1024;

export async function signingRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.put<{ Params: ReportParams; Body: SignedVersionWrite }>(
    '/v1/reports/:reportId/signed-version',
    {
      schema: { params: reportParams, body: signedVersionWrite },
      bodyLimit: MAX_SIGNED_VERSION_BYTES,
    },
    ({ caller, params, body }) => saveSignedVersion(services, caller.userId, params.reportId, body),
  );

  app.post<{ Params: ReportParams }>(
    '/v1/reports/:reportId/dispute',
    { schema: { params: reportParams } },
    ({ caller, params }) => disputeSigning(services, caller.userId, params.reportId),
  );
}
