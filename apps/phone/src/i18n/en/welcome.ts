export const welcome = {
  purposes: {
    times: 'Mass times, wherever you are',
    readings: 'Readings and prayers, even offline',
    news: 'Your parish’s bulletin and news',
  },
  signInByEmail: 'Sign in with email',
  signInByPhone: 'Sign in with phone',
  continueAsGuest: 'Continue as a guest',
};
