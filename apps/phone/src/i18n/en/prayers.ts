export const prayers = {
  detailTitle: 'Prayer',
  search: 'Search prayers',
  searchHint: 'A name or a few words',
  noneFound: 'No prayer has those words. Try its name, or a line of it.',
  all: 'All prayers',
  ways: 'Ways to pray',
  starred: 'Starred',
  noneStarred: 'Tap the star beside a prayer to keep it here, close at hand.',
  star: 'Star {{title}}',
  starredPrayer: '{{title}}, starred',
  share: 'Share {{title}}',
  missing: 'This prayer is not in the library.',
};
