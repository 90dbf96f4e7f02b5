export const tabs = {
  home: 'Home',
  readings: 'Readings',
  calendar: 'Calendar',
  messages: 'Messages',
};
