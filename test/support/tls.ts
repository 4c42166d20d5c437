import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { createServer, setDefaultCACertificates } from 'node:tls';

const NEW_CERTIFICATE =
  'req -x509 -newkey rsa:2048 -nodes -keyout - -days 1 -subj /CN=loopback -addext subjectAltName=IP:127.0.0.1';

/** A key and its certificate for 127.0.0.1. A process that imports this trusts no other. */
export const LOOPBACK_PEM = execFileSync('openssl', NEW_CERTIFICATE.split(' '), {
  encoding: 'utf8',
  stdio: 'pipe',
});
export const LOOPBACK_TLS = { key: LOOPBACK_PEM, cert: LOOPBACK_PEM };
setDefaultCACertificates([LOOPBACK_PEM]);

/** Puts HTTPS in front of a loopback server, as a proxy would. `target.url` may be set later. */
export async function openTlsFront(target: { url: string }) {
  const server = createServer(LOOPBACK_TLS, (socket) => {
    const behind = connect(Number(new URL(target.url).port), '127.0.0.1');
    pipeline(socket, behind, socket, () => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `https://127.0.0.1:${server.address().port}`, close: () => void server.close() };
}
