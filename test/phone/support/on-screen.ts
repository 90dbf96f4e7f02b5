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
