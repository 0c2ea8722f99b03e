import { describeAlert } from 'src/i18n/describeAlert';
import { LANGUAGE_TAGS, resolveLanguage } from 'src/i18n/languages';
import { createLocalization } from 'src/i18n/localization';

const NOON = new Date(2027, 0, 8, 12).getTime();
const EVENING = new Date(2027, 0, 8, 20, 5).getTime();

function loadLocalizer(phoneTag, uses24HourClock = true) {
  const locale = { getLanguageTags: () => [phoneTag], uses24HourClock: () => uses24HourClock };
  return createLocalization(locale, () => 'system').load();
}

const normalizeSpaces = text => text.replace(/\s/g, ' ');

test.each([
  [['de-CH'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['fi-FI', 'sv-FI'], 'sv'],
  [['fi-FI'], 'en'],
  [[], 'en'],
])('phone languages %j resolve to %s', (phoneTags, expected) => {
  expect(resolveLanguage('system', phoneTags).language).toBe(expected);
});

test('a chosen language overrides the phone language', () => {
  expect(resolveLanguage('ja', ['de-CH'])).toEqual({ language: 'ja', localeTag: 'ja' });
});

test.each([
  ['en-US', 'size', 8_001_563_168_768, '8 TB'],
  ['en-US', 'size', 999_700_000_000, '1 TB'],
  ['en-US', 'memory', 25_769_803_776, '24 GiB'],
  ['en-US', 'rate', 2_500_000, '2.5 MB/s'],
  ['en-US', 'duration', 1_128_918, '13 d 1 h'],
  ['en-US', 'duration', 2550, '42 min'],
  ['de-DE', 'size', 2_500_000_000_000, '2,5 TB'],
  ['de-CH', 'size', 2_500_000_000_000, '2.5 TB'],
  ['de-DE', 'percent', 37, '37 %'],
  ['fr-FR', 'size', 2_500_000_000_000, '2,5 To'],
  ['ru-RU', 'size', 2_500_000_000, '2,5 ГБ'],
  ['ar-EG', 'integer', 53, '٥٣'],
])('%s formats the %s %d as %s', async (phoneTag, formatName, value, expected) => {
  const { format } = await loadLocalizer(phoneTag);
  expect(normalizeSpaces(format[formatName](value))).toBe(expected);
});

test.each([
  [true, '20:05'],
  [false, '8:05 PM'],
])('with the 24-hour clock set to %s, a time reads %s', async (uses24HourClock, expected) => {
  const { format } = await loadLocalizer('en-US', uses24HourClock);
  expect([format.time(EVENING, NOON), format.timeOfDay('20:05')].map(normalizeSpaces)).toEqual([
    expected,
    expected,
  ]);
});

test('a time on another day has its date', async () => {
  const { format } = await loadLocalizer('en-US');
  expect(format.time(EVENING, NOON + 86_400_000)).toBe('Jan 8, 20:05');
});

test('Polish counts take three different forms', async () => {
  const { t } = await loadLocalizer('pl-PL');
  expect([1, 2, 5].map(count => t('dashboard.diskCount', { count })).map(normalizeSpaces)).toEqual([
    '1 dysk',
    '2 dyski',
    '5 dysków',
  ]);
});

test.each(LANGUAGE_TAGS.filter(tag => tag !== 'en'))('an age in %s is not English', async tag => {
  const { format } = await loadLocalizer(tag);
  expect(format.age(NOON, EVENING)).not.toMatch(/hours ago/);
});

test.each(['{{name}}', '$t(common.back)', '<b>"x"</b>', '$&', '__proto__'])(
  'the name %s stays text in an alert',
  async name => {
    const { title } = describeAlert(await loadLocalizer('en-US'), { type: 'disk_failed', name });
    expect(title).toBe(`${name} has failed`);
  },
);

test('a value that names a later placeholder stays text', async () => {
  const { t } = await loadLocalizer('en-US');
  expect(t('common.labelledValue', { label: '{{value}}', value: '7' })).toBe('{{value}}: 7');
});
