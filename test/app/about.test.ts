import { readFileSync } from 'node:fs';

import about from 'src/assets/about.json';

const readManifest = directory => JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
const manifest = readManifest('.');

test('About shows the version of package.json', () => {
  expect(about.version).toBe(manifest.version);
});

test('Licences lists every dependency with its own licence', () => {
  const expected = Object.keys(manifest.dependencies).map(name => [
    name,
    readManifest(`node_modules/${name}`).license,
  ]);
  expect(Object.entries(about.libraries)).toEqual(expected);
});
