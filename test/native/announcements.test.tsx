import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from 'src/components/common/Banner';
import { Sheet } from 'src/components/common/Sheet';
import { LanguageContext } from 'src/hooks/useLocalizer';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: key => key }) }));

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const ENGLISH = { language: 'en', isRightToLeft: false } as never;

function buildBanner(message) {
  return (
    <LanguageContext value={ENGLISH}>
      <Banner tone="red" message={message} />
    </LanguageContext>
  );
}

beforeEach(() => announce.mockClear());

test('VoiceOver announces each new message of a banner once', () => {
  render(buildBanner('Timed out'));
  screen.rerender(buildBanner('Timed out'));
  screen.rerender(buildBanner('Key refused'));

  expect(announce.mock.calls).toEqual([
    ['Timed out', { queue: true }],
    ['Key refused', { queue: true }],
  ]);
});

test('the message of a banner is a live region for TalkBack', () => {
  render(buildBanner('Timed out'));

  expect(screen.getByText('Timed out')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('an opened sheet moves the VoiceOver focus to its title', () => {
  render(
    <LanguageContext value={ENGLISH}>
      <Sheet title="Servers" isClosing={false} onRequestClose={jest.fn()} onClosed={jest.fn()}>
        {null}
      </Sheet>
    </LanguageContext>,
  );

  fireEvent(screen.UNSAFE_getByProps({ enablePanDownToClose: true }), 'change', 0);

  const titleView = expect.objectContaining({
    props: expect.objectContaining({ role: 'heading' }),
  });
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(titleView, 'focus');
});
