import { ERROR_STATUS, type ErrorBody } from '@tutanak/domain';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { reportFailure } from '../monitoring/report-failure.ts';
import type { Services } from '../services.ts';
import { Refusal, ReportGone } from './refusal.ts';

export function handleErrors(app: FastifyInstance, services: Services): void {
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const body = describe(error);
    if (body.code === 'internal') reportFailure(services, error, request.caller?.userId ?? null);
    else if (error instanceof Refusal && error.cause)
      request.log.warn({ err: error.cause }, body.code);
    sendError(reply, body);
  });
}

/** For a path that the router cannot read. Fastify's own answer would repeat it. */
export function refusePath(_error: Error, _request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, { code: 'invalid_request' });
}

function sendError(reply: FastifyReply, body: ErrorBody): void {
  reply.status(ERROR_STATUS[body.code]).type('application/json').send(body);
}

function describe(error: FastifyError): ErrorBody {
  if (error instanceof ReportGone) return { code: error.code, gone: error.reason };
  if (error instanceof Refusal) return { code: error.code };
  if (Joi.isError(error)) {
    // Joi's own messages echo the value, so only the place and the cause go out.
    const [fault] = error.details;
    const reason = String(fault?.context?.reason ?? fault?.type);
    // An unknown key is the sender's own text too, so its place is the object that holds it.
    const place = fault?.type === 'object.unknown' ? fault.path.slice(0, -1) : fault?.path;
    return { code: 'invalid_request', field: place?.join('.'), reason };
  }
  if (error.code?.startsWith('SQLITE_BUSY')) return { code: 'busy' };
  if (error.statusCode === 413) return { code: 'too_large' };
  if (error.statusCode && error.statusCode < 500) return { code: 'invalid_request' };
  return { code: 'internal' };
}
