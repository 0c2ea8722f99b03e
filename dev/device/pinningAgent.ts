import { createHash } from 'node:crypto';
import https from 'node:https';
import tls from 'node:tls';

export class CertificateError extends Error {
  readonly fingerprint: string | null;

  constructor(fingerprint: string | null) {
    super('The leaf certificate is not trusted');
    this.fingerprint = fingerprint;
  }
}

/** Accepts only the leaf certificate whose SHA-256 is `pin`. A null `pin` uses system trust. */
export function createPinningAgent(pin: string | null, options?: https.AgentOptions): https.Agent {
  const agent = new https.Agent(options);
  agent.createConnection = connectionOptions => {
    const socket = tls.connect({
      ...(connectionOptions as tls.ConnectionOptions),
      rejectUnauthorized: false,
    });
    // Node flushes buffered request bytes only after this listener returns.
    socket.once('secureConnect', () => {
      const leaf = socket.getPeerX509Certificate();
      const fingerprint = leaf ? createHash('sha256').update(leaf.raw).digest('hex') : null;
      const isTrusted = pin === null ? socket.authorized : fingerprint === pin;
      if (!isTrusted) {
        socket.destroy(new CertificateError(fingerprint));
      }
    });
    return socket;
  };
  return agent;
}
