import { turboModules } from '../support/native-modules';

import { AndroidDatePicker } from '@parish/phone/src/device/native/android-date-picker';
import { AndroidTimePicker } from '@parish/phone/src/device/native/android-time-picker';
import { IosDatePicker } from '@parish/phone/src/device/native/ios-date-picker';
import { IosTimePicker } from '@parish/phone/src/device/native/ios-time-picker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

const labels = { title: 'When', confirm: 'Done', cancel: 'Cancel' };

/** Returns what can become of the open sheet. */
async function openOnIos(picker) {
  await render(picker);

  return {
    async choose(instant: Date) {
      const [control] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
      await fireEvent(control, 'change', { nativeEvent: { timestamp: instant.getTime() } });
      await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancelled: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  };
}

/** Returns what can become of the open dialog. */
async function openOnAndroid(picker) {
  const dialog = Promise.withResolvers();
  turboModules.RNCDatePicker.open.mockReturnValue(dialog.promise);
  turboModules.RNCTimePicker.open.mockReturnValue(dialog.promise);
  await render(picker);

  return {
    choose: (instant: Date) =>
      dialog.resolve({ action: 'dateSetAction', timestamp: instant.getTime() }),
    cancelled: () => dialog.resolve({ action: 'dismissedAction' }),
    refused: () => dialog.reject(new Error('Not attached to an Activity')),
  };
}

const { open, DatePicker, TimePicker, endings } = Platform.select({
  ios: {
    open: openOnIos,
    DatePicker: IosDatePicker,
    TimePicker: IosTimePicker,
    endings: ['cancelled'],
  },
  android: {
    open: openOnAndroid,
    DatePicker: AndroidDatePicker,
    TimePicker: AndroidTimePicker,
    endings: ['cancelled', 'refused'],
  },
});

describe.each([
  { kind: 'date', Picker: DatePicker, value: '2027-01-07', chosen: '2027-03-14' },
  { kind: 'time', Picker: TimePicker, value: '09:00', chosen: '23:30' },
])('the $kind picker', ({ Picker, value, chosen }) => {
  const props = { value, labels, locale: 'en-US', onPick: jest.fn(), onCancel: jest.fn() };

  test('gives what was chosen, by the phone’s own clock', async () => {
    const picker = await open(<Picker {...props} />);

    await picker.choose(new Date('2027-03-14T23:30'));

    await waitFor(() => expect(props.onPick).toHaveBeenCalledWith(chosen));
  });

  test.each(endings)('closes when it is %s', async (ending) => {
    const picker = await open(<Picker {...props} />);

    await picker[ending]();

    await waitFor(() => expect(props.onCancel).toHaveBeenCalled());
  });
});
