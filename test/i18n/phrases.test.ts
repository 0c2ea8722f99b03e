import { formatKnown, joinCaption } from 'src/i18n/phrases';

test('a caption leaves out its absent parts', () => {
  expect(joinCaption(['Running', null, false, '37%'])).toBe('Running · 37%');
});

test('an Arabic caption isolates each part, so that a percentage and a count stay apart', () => {
  expect(joinCaption(['37%', '3 أخطاء'])).toBe('\u206637%\u2069 · \u20673 أخطاء\u2069');
});

test('zero is a known value and null is not', () => {
  expect([0, null, undefined].map(value => formatKnown(value, String))).toEqual(['0', null, null]);
});
