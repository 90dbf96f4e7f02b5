export const channels = {
  push: 'Push',
  email: 'Email',
  sms: 'SMS',
  notOffered: 'Not offered at present',
  pushDenied: 'Notifications are turned off for this app.',
  openSettings: 'Open Settings',
  noEmail: 'You have no email address yet',
  addEmail: 'Add an email address',
  verifyPhone: 'Verify your phone',
  addPhone: 'Add a phone number',
  smsStopped: 'You replied STOP. To get texts again, text START to the number that they came from.',
};
