import { createMemoryStorage } from 'dev/device/memoryStorage';
import { createAppStore } from 'src/store/createAppStore';
import { selectServers } from 'src/store/slices';
import { listStorageEntries } from 'src/store/storageFormat';

import format1 from './samples/format-1.json';

// A sample is what a released version wrote. Never regenerate or edit one.

describe('a store of format 1', () => {
  const state = createAppStore(createMemoryStorage(format1)).getState();

  test('opens with its servers in order', () => {
    expect([state.loadError, selectServers(state).map(server => server.name)]).toEqual([
      null,
      ['Tower', 'Attic'],
    ]);
  });

  test.each(Object.entries(format1))('keeps all of %s', (key, json) => {
    // Only a reply in this process makes a server online.
    const expected = JSON.parse(
      key.endsWith('.connection') ? json.replace('"online"', '"unknown"') : json,
    );
    expect({ value: listStorageEntries(state).get(key) }).toMatchObject({
      value: expected,
    });
  });
});
