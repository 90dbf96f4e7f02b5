export const welcome = {
  promise: 'Mass times, the day’s readings and news from your parish, even without a signal.',
  signInByEmail: 'Sign in with email',
  signInByPhone: 'Sign in with phone',
  continueAsGuest: 'Continue as a guest',
};
