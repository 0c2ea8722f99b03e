import fc from 'fast-check';

export const FUZZ_OPTIONS = { seed: 20_270_108, numRuns: 1000 };

/** Random text alone seldom gets past the first check of a parser. */
export function joinFragments(fragments: string[]) {
  const fragment = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...fragments) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
    { weight: 1, arbitrary: fc.string({ maxLength: 2 }) },
  );
  return fc.array(fragment, { maxLength: 7 }).map(parts => parts.join(''));
}

export const addressInput = joinFragments([
  ...['http://', 'HTTPS://', 'ftp://', 'tower', '.local', 'example.com', 'büro', '192.168.1.10'],
  ...['0x7f', '010', '[fd00::1]', '::1', ':', ':443', ':8080', '.', '。', '/', '\\', '/graphql'],
  ...['?a=1', '#', '@', '%41', ' ', '\n', '"', '[', ']'],
]);

export const linkSource = fc.record({
  template: fc
    .tuple(
      fc.constantFrom('http://', 'HTTPS://', ' http:', 'file://', 'intent://', ''),
      fc.array(
        fc.constantFrom(
          ...'[IP] [PORT:80] [PORT:99999] : / \\ .. ?a=$& # @ %20 " tower x/é'.split(' '),
        ),
        { maxLength: 6 },
      ),
    )
    .map(([scheme, fragments]) => scheme + fragments.join('')),
  networkMode: fc.constantFrom('bridge', 'host', 'br0', 'br0.10', 'container:vpn', '__proto__'),
  containerIp: fc.constantFrom('192.0.2.53', '$&', null),
  ports: fc.constantFrom([], [{ privatePort: 80, publicPort: 8090, type: 'TCP' }]),
});
