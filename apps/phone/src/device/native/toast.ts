import { toast as showToast } from 'burnt';
import type { Device } from '../device';

export const toast: Device['toast'] = (message, kind) => {
  showToast({ title: message, preset: kind, haptic: kind === 'done' ? 'success' : 'error' });
};
