import { openSmtpPeer } from '@tutanak/test/smtp-peer';
import { expect, test as base } from 'vitest';
import { smtpMailer } from './smtp-mailer.ts';

const test = base.extend({
  peer: async ({}, provide) => {
    const peer = await openSmtpPeer();
    await provide(peer);
    await peer.close();
  },
});

const MAIL = {
  to: 'ayse@example.com',
  subject: 'Tutanağınız',
  text: 'İyi günler',
  attachments: [],
};

const mailerFor = ({ url }, options = {}) =>
  smtpMailer({ url, from: 'Tutanak <bildirim@tutanak.example>', ...options });

test('a mail arrives with its Turkish letters and its attachment', async ({ peer }) => {
  const attachments = [{ filename: 'tutanak.pdf', content: Buffer.from([0, 255, 13, 10]) }];

  expect(await mailerFor(peer).send({ ...MAIL, attachments })).toBe('sent');

  expect(peer.received).toMatchObject([
    { to: ['ayse@example.com'], subject: 'Tutanağınız', text: 'İyi günler', attachments },
  ]);
});

test('a line break in the subject adds no recipient', async ({ peer }) => {
  await mailerFor(peer).send({ ...MAIL, subject: 'Merhaba\r\nBcc: other@example.com' });

  expect(peer.received).toMatchObject([
    { to: ['ayse@example.com'], subject: 'Merhaba Bcc: other@example.com' },
  ]);
});

test('an unknown mailbox is a final refusal', async ({ peer }) => {
  peer.recipientReply = 550;

  expect(await mailerFor(peer).send(MAIL)).toBe('refused');
});

test('a passing failure is thrown, without the address', async ({ peer }) => {
  peer.recipientReply = 451;

  await expect(mailerFor(peer).send(MAIL)).rejects.toEqual(
    new Error('The mail server failed: EENVELOPE RCPT TO 451'),
  );
});

test('a wrong password is thrown, so the mail waits for the right one', async ({ peer }) => {
  const url = new URL(peer.url);
  url.password = 'wrong';

  await expect(mailerFor({ url: url.href }).send(MAIL)).rejects.toThrow('EAUTH');
});

test('a server that falls silent is given up on', async ({ peer }) => {
  peer.recipientReply = 'silence';

  await expect(mailerFor(peer, { timeout: 300 }).send(MAIL)).rejects.toThrow('EABORT');
});

test.for([
  [530, 'Authentication required'],
  [554, 'Transaction failed'],
  [550, '5.7.1 Not allowed'],
  [550, 'relay not permitted'],
])('a relay that answers %i %s costs no mail', async ([responseCode, text], { peer }) => {
  Object.assign(peer, { recipientReply: responseCode, recipientText: text });

  await expect(mailerFor(peer).send(MAIL)).rejects.toThrow(String(responseCode));
});
