import { EventEmitter } from 'node:events';
import type { Mail, Mailer } from '../apps/server/src/mail/mailer.ts';
import type { Push, PushSender } from '../apps/server/src/push/push-sender.ts';

/** Keeps whatever it is given, and tells its listeners. */
class Outbox<Message> extends EventEmitter<{ sent: [Message] }> {
  readonly sent: Message[] = [];

  protected keep(message: Message): void {
    this.sent.push(message);
    this.emit('sent', message);
  }
}

export class MailOutbox extends Outbox<Mail> implements Mailer {
  async send(mail: Mail): Promise<'sent'> {
    this.keep(mail);
    return 'sent';
  }
}

export class PushOutbox extends Outbox<Push> implements PushSender {
  async send(push: Push): Promise<{ ticket: string }> {
    this.keep(push);
    return { ticket: `ticket-${this.sent.length}` };
  }

  async receipt(): Promise<'no_complaint'> {
    return 'no_complaint';
  }
}
