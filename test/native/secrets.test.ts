import { installKeychainStub } from './support/keychainStub';

let keychain;
let secrets;

beforeEach(async () => {
  keychain = installKeychainStub();
  secrets = require('src/native/secrets').secrets;
  await secrets.set('key.1', 'first');
  await secrets.set('key.2', 'second');
});

const readSecrets = () => Promise.all([secrets.get('key.1'), secrets.get('key.2')]);

test('get returns what set stored', async () => {
  expect(await readSecrets()).toEqual(['first', 'second']);
});

test('a secret is stored with the policy that needs no prompt', () => {
  expect(keychain.setItem.mock.lastCall[0].accessControl).toBe('none');
});

test('remove deletes one secret', async () => {
  await secrets.remove('key.1');

  expect(await readSecrets()).toEqual([null, 'second']);
});

test('clear deletes every secret', async () => {
  await secrets.clear();

  expect(await readSecrets()).toEqual([null, null]);
});

test('an item without a value is a missing secret', async () => {
  keychain.getItem.mockResolvedValue({ key: 'key.3', metadata: { accessControl: 'none' } });

  expect(await secrets.get('key.3')).toBeNull();
});

test('get rejects when the keychain is unavailable', async () => {
  keychain.getItem.mockRejectedValue(new Error('Keychain fetch failed'));

  await expect(secrets.get('key.1')).rejects.toThrow('Keychain fetch failed');
});
