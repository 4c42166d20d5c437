import {
  MAX_STATEMENT_LENGTH,
  parseDay,
  parseLine,
  type Instant,
  type Parsed,
} from '@tutanak/domain';
import type { FastifySchemaCompiler } from 'fastify';
import Joi from 'joi';

/** Every key is required unless its schema says otherwise. Only a URL's values are converted. */
export const compileValidator: FastifySchemaCompiler<Joi.Schema> = ({ schema, httpPart }) => {
  const strict = schema.prefs({ presence: 'required', convert: httpPart !== 'body' });
  return (data) => strict.validate(data);
};

/** Hands a domain parser's result to joi: the cleaned value, or the reason for refusing it. */
export function toJoi<Value>(
  result: Parsed<Value, string>,
  helpers: Joi.CustomHelpers,
): Value | Joi.ErrorReport {
  return result.ok ? result.value : helpers.error('any.invalid', { reason: result.reason });
}

/** Measured before it is tidied, since normalising a long run of accents takes quadratic time. */
export const typedText = Joi.string().max(4 * MAX_STATEMENT_LENGTH);

export function parsedBy(parse: (typed: string) => Parsed<string, string>): Joi.StringSchema {
  return typedText.custom((typed: string, helpers) => toJoi(parse(typed), helpers));
}

export function line(limit: number): Joi.StringSchema {
  return parsedBy((typed) => parseLine(typed, limit)).allow('');
}

export function oneOf(values: readonly string[]): Joi.StringSchema {
  return Joi.string().valid(...values);
}

/** Lower case only, since ids name rows and files. */
export const uuid = Joi.string().pattern(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export interface ReportParams {
  reportId: string;
}

export const reportParams = Joi.object({ reportId: uuid });

export const sha256 = Joi.string().pattern(/^[\da-f]{64}$/);

export const day = parsedBy(parseDay);

export const instant = parsedBy(parseInstant);

function parseInstant(text: string): Parsed<Instant, 'instant'> {
  const hasZone = /^\d{4}-\d{2}-\d{2}T[\d:.]+(Z|[+-]\d{2}:\d{2})$/.test(text);
  if (!hasZone || !parseDay(text.slice(0, 10)).ok || Number.isNaN(Date.parse(text))) {
    return { ok: false, reason: 'instant' };
  }
  return { ok: true, value: new Date(text).toISOString() };
}
