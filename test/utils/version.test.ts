import { isVersionBelow } from 'src/utils/version';

test.each([
  ['6.9.2', true],
  ['6.11.5', true],
  ['6.12.0-rc1', false],
  ['7.0.0', false],
  ['10.0.0', false],
  ['unknown', false],
  [null, false],
])('%p is below 6.12: %p', (version, expected) => {
  expect(isVersionBelow(version, '6.12')).toBe(expected);
});
