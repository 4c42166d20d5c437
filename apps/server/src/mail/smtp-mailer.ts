import { SECOND } from '@tutanak/domain';
import { createTransport, type NodemailerError } from 'nodemailer';
import type { Mailer } from './mailer.ts';

export interface SmtpOptions {
  /** `smtps://user:password@host` for TLS, or `smtp://…` for STARTTLS. */
  url: string;
  /** An address, alone or as `Name <address>`. */
  from: string;
  /** For one whole mail. Left alone, nodemailer waits ten minutes on a silent server. */
  timeout?: number;
}

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

export function smtpMailer({ url, from, timeout = 30 * SECOND }: SmtpOptions): Mailer {
  // Mail carries reports, so it leaves this machine encrypted or not at all.
  const requireTLS = !THIS_MACHINE.includes(new URL(url).hostname);
  const transport = createTransport({ url, requireTLS });
  return {
    async send({ to, ...mail }) {
      try {
        // As a string, `to` would be read as a list of addresses.
        const recipient = { name: '', address: to };
        const signal = AbortSignal.timeout(timeout);
        await transport.sendMail({ ...mail, from, to: recipient, signal });
        return 'sent';
      } catch (thrown) {
        const {
          command,
          code,
          originalCode,
          responseCode,
          response = '',
        } = thrown as NodemailerError;
        // Anything else is for the operator to mend, and the mail can wait for that.
        if (command === 'RCPT TO' && isBadMailbox(response)) return 'refused';
        // Nodemailer's own error quotes the recipient, who must stay out of the log.
        const facts = [code, originalCode, command, responseCode].filter(Boolean);
        throw new Error(`The mail server failed: ${facts.join(' ')}`);
      }
    },
  };
}

/** RFC 3463's codes for an address that does not exist. A server without them says so with a bare 55x. */
function isBadMailbox(response: string): boolean {
  const [, status] = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response) ?? [];
  if (status) return ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'].includes(status);
  return /^55[013]/.test(response) && !/relay|auth|sender/i.test(response);
}
