import { screen } from '@testing-library/react-native';

/** Every text on the screen that matches, from top to bottom. */
export function textsMatching(pattern: RegExp) {
  return screen.queryAllByText(pattern).map((text) => text.children.join(''));
}

/** Testing Library reads the state of the iOS switch only. Android's has it in `on`. */
export function isSwitchOn(name: string) {
  const { props } = screen.getByLabelText(name);

  return props.value ?? props.on;
}
