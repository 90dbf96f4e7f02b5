import { toast as showToast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import type { Device } from '../device';
import { showAlert } from './alert';

export const toast: Device['toast'] = (message, kind) => {
  // A toast holds two short lines at most and is soon gone. An error has to be read to its end.
  if (kind === 'error') {
    showAlert('', message, undefined, { cancelable: true });
    return;
  }

  showToast({ title: message, preset: 'done', haptic: 'success' });

  // TalkBack reads Android's own toast. The one on iOS is a plain view.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }
};
