import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { AppState, I18nManager, Linking, Platform } from 'react-native';

import { lifecycle } from 'src/native/lifecycle';
import { links } from 'src/native/links';
import { locale } from 'src/native/locale';
import { TimePicker } from 'src/native/TimePicker';

jest.mock('react-native', () => ({
  AppState: {},
  I18nManager: { allowRTL: jest.fn(), forceRTL: jest.fn() },
  Linking: { openURL: jest.fn() },
  Platform: {},
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'zh-Hant-HK' }],
  uses24HourClock: () => true,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

describe('links', () => {
  test.each(['http://tower.test:8096/web', 'https://[fd00::1]/'])('%s opens', async url => {
    await links.openUrl(url);

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test.each(['tel:123', 'intent://scan', 'file:///notes.txt', 'not a url'])(
    '%s is refused',
    async url => {
      await expect(links.openUrl(url)).rejects.toThrow();
      expect(Linking.openURL).not.toHaveBeenCalled();
    },
  );
});

describe('locale', () => {
  test('language tags keep the order of preference', () => {
    expect(locale.getLanguageTags()).toEqual(['de-CH', 'zh-Hant-HK']);
  });

  test.each([true, false])('setRightToLeft(%s) sets both flags', isRightToLeft => {
    locale.setRightToLeft(isRightToLeft);

    expect(I18nManager.allowRTL).toHaveBeenCalledWith(isRightToLeft);
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(isRightToLeft);
  });
});

describe('lifecycle', () => {
  test.each([
    ['active', 'active'],
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
  ])('the app state %s reads as %s', (status, expected) => {
    AppState.currentState = status;

    expect(lifecycle.getState()).toBe(expected);
  });
});

describe.each(['android', 'ios'])('TimePicker on %s', platform => {
  function getPickerProps(props) {
    Platform.OS = platform;
    const renderTrigger = openPicker => openPicker();
    const element = TimePicker({ value: '22:00', languageTag: 'en', renderTrigger, ...props });
    return platform === 'ios' ? element.props : DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test("shows the value regardless of the phone's time zone", () => {
    const { value, timeZoneName } = getPickerProps({ value: '02:30' });

    expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('02:30:00');
  });

  test('reports the selection as HH:MM', () => {
    const onChange = jest.fn();

    getPickerProps({ onChange }).onValueChange({}, new Date('2001-01-01T07:05:00Z'));

    expect(onChange).toHaveBeenCalledWith('07:05');
  });

  test("uses the phone's 24-hour setting", () => {
    const expected = platform === 'ios' ? { locale: 'en-u-hc-h23' } : { is24Hour: true };

    expect(getPickerProps()).toMatchObject(expected);
  });
});
