import type { ComponentProps } from 'react';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface Props extends ComponentProps<typeof Text> {
  children: string;
}

/** Text that a screen reader says whenever it changes. */
export function LiveText(props: Props) {
  useAnnouncement(props.children);

  // React Native reads `aria-live` on a View, but not on a Text.
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
