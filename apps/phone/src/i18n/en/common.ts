export const common = {
  appName: 'Parish Community',
  today: 'Today',
  tomorrow: 'Tomorrow',
  done: 'Done',
  cancel: 'Cancel',
  loading: 'Loading',
  retry: 'Try again',
  savedContent: 'Showing saved content',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  notFound: 'This page does not exist.',
  goHome: 'Go to Home',
};
