export const welcome = {
  promise: 'Mass times, the day’s readings and news from your parish, even without a signal.',
  continueAsGuest: 'Continue as a guest',
};
