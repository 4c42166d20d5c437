import type Joi from 'joi';

/** An outside service's JSON, checked against what we expect of it. Unknown keys are dropped. */
export async function readReply<Reply>(
  response: Pick<Response, 'json'>,
  schema: Joi.Schema<Reply>,
): Promise<Reply> {
  // The parser's and joi's own errors quote the reply, which may be personal.
  const json: unknown = await response.json().catch((error: unknown) => {
    throw error instanceof SyntaxError ? new Error('The reply is not JSON.') : error;
  });
  const { value, error } = schema.validate(json, {
    presence: 'required',
    convert: false,
    stripUnknown: { objects: true },
  });
  const [fault] = error?.details ?? [];
  if (fault) throw new Error(`The reply is malformed at "${fault.path.join('.')}": ${fault.type}`);
  return value as Reply;
}
