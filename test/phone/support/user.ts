// What a person does with the phone. Each step waits for its control to appear.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

// Not `userEvent.press`, which holds each press for 130 ms.
export async function tap(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

/** The tab bar's items are buttons on iOS and tabs on Android. */
export async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole(/^(button|tab)$/, { name }));
}

export async function typeInto(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Answers the date picker that is open. */
export async function pickDate(date: string) {
  await fireEvent.changeText(await screen.findByPlaceholderText('YYYY-MM-DD'), date);
  await tap('button', /^done$/i);
}

/** Answers the time picker that is open. */
export async function pickTime(time: string) {
  await fireEvent.changeText(await screen.findByPlaceholderText('HH:MM'), time);
  await tap('button', /^done$/i);
}

export async function switchParishTo(name: string) {
  await tap('button', /^Switch parish/);
  await tap('button', new RegExp(`^${name}`));
}

export async function setAirplaneMode(device, isOn: boolean) {
  await act(() => device.network.setConnected(!isOn));
}

export const returnFromBackground = () => changeAppState('active');
export const leaveApp = () => changeAppState('background');

/** The preset's AppState only records its listeners, so those not yet removed are called here. */
async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );

  await act(() => {
    for (const [, listener] of listening) listener(state);
  });
}

/** By label, because Testing Library does not find Android's switch by its role. */
export async function setSwitch(name: string, isOn: boolean) {
  await fireEvent(await screen.findByLabelText(name), 'valueChange', isOn);
}
