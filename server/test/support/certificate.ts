import { generate } from 'selfsigned';
import { LOOPBACK_HOST } from '../../dev/sample-plugins/local-server.js';

/** The `iPAddress` choice of an X.509 subject alternative name. */
const IP_ADDRESS_NAME_TYPE = 7;

/** Returns a self-signed certificate for the loopback address and its key, in PEM format. */
export async function generateCertificate() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test' }], {
    algorithm: 'sha256',
    keyType: 'ec',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }] }],
  });
  return { cert, key };
}
