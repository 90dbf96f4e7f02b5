import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { TLSSocket } from 'node:tls';
import forge from 'node-forge';
import { socketOf } from './proxy';

/** A new certificate authority, and a certificate from it for 127.0.0.1. All are in PEM. */
export function createCertificates() {
  const authority = issue('Test authority', [{ name: 'basicConstraints', cA: true }]);
  const loopback = { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] };
  const database = issue('Test database', [loopback], authority);

  return {
    ca: forge.pki.certificateToPem(authority.certificate),
    cert: forge.pki.certificateToPem(database.certificate),
    key: forge.pki.privateKeyToPem(database.key),
  };
}

/** Without an issuer, the certificate signs itself. */
function issue(commonName, extensions, issuer?) {
  const pair = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const key = forge.pki.privateKeyFromPem(pair.privateKey);
  const subject = [{ name: 'commonName', value: commonName }];

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(pair.publicKey);
  certificate.validity.notAfter = new Date('2049-01-01');
  certificate.setSubject(subject);
  certificate.setIssuer(issuer?.subject ?? subject);
  certificate.setExtensions(extensions);
  certificate.sign(issuer?.key ?? key, forge.md.sha256.create());

  return { certificate, key, subject };
}

/** A loopback port that accepts TLS as PostgreSQL does, and passes the rest on to a database. */
export async function startTlsProxy(databaseUrl: string, { cert, key }) {
  const server = createServer((socket) => {
    // The client's first message asks for TLS, and "S" agrees.
    socket.once('data', () => {
      socket.write('S');

      const secure = new TLSSocket(socket, { isServer: true, cert, key });
      pipeline(secure, connect(socketOf(databaseUrl)), secure, () => socket.destroy());
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.search = '';

  return { url: url.href, stop: () => server.close() };
}
