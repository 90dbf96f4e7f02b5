import { calendarRange } from '@parish/liturgy/calendar';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { openApp } from './support/open-app';
import { guestsPhone } from './support/phone';
import { tap } from './support/user';

test('a field’s error is announced on iOS, and left to its live region on Android', async () => {
  const error = 'Enter an email address, like name@example.org.';
  await openApp({ at: '/sign-in' });

  await tap('button', 'Email me a code');

  expect(await screen.findByText(error)).toHaveProp('accessibilityLiveRegion', 'polite');
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  expect(calls.some(([text]) => text === error)).toBe(Platform.OS === 'ios');
});

test.each([
  ['Previous month', calendarRange.first],
  ['Next month', calendarRange.last],
])('"%s" stops where the Liturgical Calendar does', async (name, date) => {
  await openApp({ at: `/liturgical-calendar?date=${date}` });

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

test('someone who denied location is offered the phone’s Settings', async () => {
  const device = guestsPhone();
  device.location.answerWith({ status: 'denied' });
  await openApp({ device, at: '/find-parish' });
  await tap('button', 'Near me');

  await tap('button', 'Allow location in Settings');

  expect(device.openedLinks).toEqual(['app-settings:']);
});

test('a page keeps clear of the notch of a phone on its side', async () => {
  await openApp({ at: '/messages' });
  const [safeArea] = screen.container.queryAll(({ props }) => props.onInsetsChange !== undefined);
  const insets = { top: 0, bottom: 21, left: 59, right: 59 };

  await fireEvent(safeArea, 'insetsChange', { nativeEvent: { insets } });

  const [page] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  expect(page.parent).toHaveStyle({ paddingLeft: 59, paddingRight: 59 });
});
