import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from 'src/types/device';

export function createStorage(): KeyValueStorage {
  // By default a checksum error discards the whole file, including the list of servers.
  return createMMKV({ id: 'belfry', recoveryStrategy: 'recover-on-error' });
}
