export const favorites = {
  all: 'All',
  allDetail: 'Every favorite parish together',
  star: 'Favorite {{name}}, {{place}}',
  limit: 'Remove one to add another',
  limitDetail: 'You can have {{limit}} favorite parishes.',
  switchParish: 'Switch parish',
  showing: 'Switch parish. Showing {{name}}',
  findYours: 'Find your parish',
  findYoursDetail: 'Star a parish to see its Mass times here.',
  findAnother: 'Find another parish',
};
