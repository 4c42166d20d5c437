import { EventEmitter } from 'node:events';

/** Stands in for the mail server or the push service: keeps whatever it is given. */
export class Outbox<Message> extends EventEmitter<{ sent: [Message] }> {
  readonly sent: Message[] = [];

  async send(message: Message): Promise<'sent'> {
    this.sent.push(message);
    this.emit('sent', message);
    return 'sent';
  }
}
