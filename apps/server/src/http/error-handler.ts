import { ERROR_STATUS, type ErrorBody } from '@tutanak/domain';
import type { FastifyError, FastifyInstance } from 'fastify';
import Joi from 'joi';
import { reportFailure } from '../monitoring/report-failure.ts';
import type { Services } from '../services.ts';
import { Refusal } from './refusal.ts';

export function handleErrors(app: FastifyInstance, services: Services): void {
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const body = describe(error);
    if (body.code === 'internal') reportFailure(services, error, request.caller?.userId ?? null);
    else if (error instanceof Refusal && error.cause)
      request.log.warn({ err: error.cause }, body.code);
    return reply.status(ERROR_STATUS[body.code]).type('application/json').send(body);
  });
}

function describe(error: FastifyError): ErrorBody {
  if (error instanceof Refusal) return { code: error.code };
  if (Joi.isError(error)) {
    // Joi's own messages echo the value, so only the place and the cause go out.
    const [fault] = error.details;
    const reason = String(fault?.context?.reason ?? fault?.type);
    return { code: 'invalid_request', field: fault?.path.join('.'), reason };
  }
  if (error.code?.startsWith('SQLITE_BUSY')) return { code: 'busy' };
  if (error.statusCode === 413) return { code: 'too_large' };
  if (error.statusCode && error.statusCode < 500) return { code: 'invalid_request' };
  return { code: 'internal' };
}
