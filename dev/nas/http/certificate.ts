import { X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';

/** Like Unraid's stock certificate, it is self-signed and names `<hostname>.local` but no IP. */
export async function createCertificate(hostname: string) {
  const dnsName = `${hostname.toLowerCase()}.local`;
  const pems = await generate([{ name: 'commonName', value: dnsName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: dnsName }] }],
  });
  const { fingerprint256 } = new X509Certificate(pems.cert);
  return {
    secureContext: { key: pems.private, cert: pems.cert },
    fingerprint: fingerprint256.replaceAll(':', '').toLowerCase(),
  };
}
