export const errors = {
  unreachable: 'No connection. Check your signal and try again.',
  unexpected: 'Something went wrong. Please try again.',
};
