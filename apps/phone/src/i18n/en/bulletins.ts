export const bulletins = {
  title: 'Bulletins',
  readerTitle: 'Bulletin',
  news: 'Parish news',
  invitation: 'This week’s edition and earlier ones',
  none: 'No bulletin published yet.',
  withdrawn: 'This bulletin is not available. The parish may have withdrawn it.',
  allEditions: 'All editions',
  allEditionsOf: 'All editions from {{parish}}',
  savedOffline: 'Saved offline',
  photo: 'Photo',
  share: 'Share',
};
