import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** Every text on the screen that matches, from top to bottom. */
export function textsMatching(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .sort((a, b) => topOfRow(a) - topOfRow(b))
    .map((text) => text.children.join(''));
}

// FlashList reuses rows and places them by `top`, so their order in the tree says nothing.
function topOfRow(element) {
  if (!element) return 0;

  return StyleSheet.flatten(element.props.style)?.top || topOfRow(element.parent);
}

/** Testing Library reads the state of the iOS switch only. Android's has it in `on`. */
export function isSwitchOn(name: string) {
  const { props } = screen.getByLabelText(name);

  return props.value ?? props.on;
}
