export const tabs = {
  home: 'Home',
  readings: 'Readings',
  calendar: 'Calendar',
  pray: 'Pray',
  messages: 'Messages',
};
