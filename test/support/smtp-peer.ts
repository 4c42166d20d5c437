import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const USER = 'tutanak';
const PASSWORD = 'smtp-password';

/** A real SMTP server on loopback. Its `url` carries the credentials that it asks for. */
export async function openSmtpPeer() {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, answer) {
      if (username === USER && password === PASSWORD) answer(null, { user: USER });
      else answer(new Error('Wrong credentials'));
    },
    onRcptTo({ address }, _session, answer) {
      const responseCode = peer.recipientReply;
      if (responseCode === 'silence') return;
      if (responseCode === 250) answer();
      else answer(Object.assign(new Error(`${peer.recipientText} <${address}>`), { responseCode }));
    },
    async onData(stream, { envelope }, answer) {
      const { subject, text, attachments } = await simpleParser(stream);
      const to = envelope.rcptTo.map(({ address }) => address);
      peer.received.push({ to, subject, text: text.trim(), attachments });
      answer();
    },
  });
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  const peer = {
    url: `smtp://${USER}:${PASSWORD}@127.0.0.1:${socket.address().port}`,
    received: [],
    recipientText: 'No such mailbox',
    recipientReply: 250 as number | 'silence',
    close: () => new Promise<void>((closed) => server.close(closed)),
  };
  return peer;
}
