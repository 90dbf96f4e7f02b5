export const devotional = {
  title: 'Devotional',
  daily: 'Daily devotional',
  invitation: 'A moment with the Word',
  onlyInEnglish: 'This day’s devotional is in English only.',
  readings: 'This day’s readings',
};
