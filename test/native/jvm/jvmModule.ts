import { execFileSync, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { NetworkModule } from 'src/native/network';

import { listFiles } from '../support/projectFiles';

const OUTPUT_DIRECTORY = 'build/jvm';
// The default is where Debian's libokhttp-java installs the jars.
const OKHTTP_CLASSPATH =
  process.env.OKHTTP_CLASSPATH ?? '/usr/share/java/okhttp.jar:/usr/share/java/okio.jar';

const formatForm = fields => new URLSearchParams(fields).toString();
const parseForm = text => Object.fromEntries(new URLSearchParams(text));

/** Returns the JVM options that make `certificatePem` the only system authority. */
function createTrustStore(certificatePem) {
  const storePath = path.join(OUTPUT_DIRECTORY, 'trustStore.p12');
  const password = 'test-only';
  rmSync(storePath, { force: true });
  execFileSync(
    'keytool',
    ['-importcert', '-noprompt', '-keystore', storePath, '-storepass', password],
    { input: certificatePem, stdio: 'pipe' },
  );
  return [
    `-Djavax.net.ssl.trustStore=${storePath}`,
    `-Djavax.net.ssl.trustStorePassword=${password}`,
  ];
}

/** Compiles the Android network core and runs it in a JVM, behind the TurboModule's interface. */
export function startJvmModule(trustedCertificatePem) {
  const sources = [
    ...listFiles('android/app/src/main/java/app/belfry/network'),
    path.join(__dirname, 'NetworkDriver.java'),
  ];
  execFileSync('javac', ['-cp', OKHTTP_CLASSPATH, '-d', OUTPUT_DIRECTORY, ...sources]);

  const classpath = [OUTPUT_DIRECTORY, OKHTTP_CLASSPATH].join(path.delimiter);
  const trustOptions = createTrustStore(trustedCertificatePem);
  const jvm = spawn('java', [...trustOptions, '-cp', classpath, 'NetworkDriver'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const events = new EventEmitter();
  createInterface(jvm.stdout).on('line', line => {
    const message = parseForm(line);
    events.emit(message.reply ? `reply.${message.callId}` : 'socket', message);
  });
  const sendCommand = (command, { headers = {}, ...fields }) =>
    jvm.stdin.write(`${formatForm({ command, headers: formatForm(headers), ...fields })}\n`);

  const nativeModule: NetworkModule = {
    async request(callId, method, url, headers, body, pin, timeoutMs, maxBytes, sendOnce) {
      const limits = { timeoutMs, maxBytes, sendOnce };
      sendCommand('request', { callId, method, url, headers, body, pin, ...limits });
      const [message] = await once(events, `reply.${callId}`);
      const reply = parseForm(message.reply);
      return { ...reply, status: Number(reply.status), headers: parseForm(reply.headers) };
    },
    openSocket: (callId, url, subprotocol, headers, pin) =>
      sendCommand('openSocket', { callId, url, subprotocol, headers, pin }),
    sendMessage: (callId, text) => sendCommand('sendMessage', { callId, text }),
    cancelCall: callId => sendCommand('cancelCall', { callId }),
    onSocketEvent(listener) {
      events.on('socket', listener);
      return { remove: () => events.off('socket', listener) };
    },
  };

  return {
    nativeModule,
    async stop() {
      jvm.stdin.end();
      await once(jvm, 'exit');
    },
  };
}
