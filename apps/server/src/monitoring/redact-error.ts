import { redact } from '@tutanak/domain';

/** A copy with only the text and the causes. Libraries hang whole requests and replies on errors. */
export function redactError({ name, message, stack = '', cause }: Error): Error {
  const options = cause instanceof Error ? { cause: redactError(cause) } : {};
  return Object.assign(new Error(redact(message), options), {
    name: redact(name),
    stack: redact(stack),
  });
}
