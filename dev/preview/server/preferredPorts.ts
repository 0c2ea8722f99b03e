import { type Nas, type NasOptions, startNas } from 'dev/nas';

type Ports = Pick<NasOptions, 'httpPort' | 'httpsPort' | 'agentPort'>;

/** Fixed ports keep a saved server working after a restart. If one is in use, free ones are taken. */
export async function startNasOnPreferredPorts(options: NasOptions, ports: Ports): Promise<Nas> {
  try {
    return await startNas({ ...options, ...ports });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
      throw error;
    }
    return startNas(options);
  }
}
