import Share from 'react-native-share';
import type { Device } from '../device';

export const share: Device['share'] = async ({ title, message }) => {
  await Share.open({ title, subject: title, message, failOnCancel: false });
};
