import { redact, SECOND, toError } from '@tutanak/domain';
import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { pino, stdSerializers, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import { Health } from './health.ts';
import { redactError } from './redact-error.ts';

export function createLog(level: string, destination: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      serializers: {
        msg: (message) => redact(String(message)),
        err: (thrown) => stdSerializers.err(redactError(toError(thrown))),
      },
    },
    destination,
  );
}

/** One line for each request. It names the route and not the URL, which may hold a secret. */
export class RequestLog extends LogController {
  readonly #health: Health;

  constructor(health: Health) {
    super({ disableRequestLogging: true });
    this.#health = health;
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.caller?.userId,
      err: error ?? undefined,
    };
    request.log.info(line, 'request');
    const { method, route = 'unknown', status } = line;
    this.#health.requests.observe({ method, route, status }, reply.elapsedTime / SECOND);
  }
}
