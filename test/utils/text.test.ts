import { cleanToken, isValidHeaderValue } from 'src/utils/secrets';
import { sanitizeText } from 'src/utils/text';

test.each([' abc123\n', 'abc\n123', '"abc123"', '“abc123”', '\u202aabc\u00ad123\u200b'])(
  'the pasted key %j is cleaned',
  text => {
    expect(cleanToken(text)).toBe('abc123');
  },
);

test.each([
  ['id.access secret', true],
  ['value\r\nx-other: 1', false],
  ['schlüssel', false],
])('the header value %j is valid: %p', (value, expected) => {
  expect(isValidHeaderValue(value)).toBe(expected);
});

test('truncation does not split a surrogate pair', () => {
  expect(sanitizeText('ab😀cd', 3)).toBe('ab…');
});
