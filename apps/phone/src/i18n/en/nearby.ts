export const nearby = {
  title: {
    mass: 'Next Mass near me',
    confession: 'Confession near me',
    adoration: 'Adoration near me',
  },
  linkDetail: 'Confession and Adoration too',
  placeLabel: 'City or ZIP',
  myPosition: 'My location',
  useMyPosition: 'Use my location',
  filters: 'Filters',
  filtersInUse: 'Filters ({{inUse}})',
  soonest: 'Soonest',
  occasion: { sunday: 'This Sunday', 'holy-day': 'Next holy day' },
  anyLanguage: 'Any language',
  within: 'Within {{miles}} mi',
  hint: 'Type a city or a ZIP to see the times there.',
  near: 'Near {{place}}',
  whichPlace: 'Which one?',
  unknownPlace: 'No such place was found. Try a ZIP or a larger town.',
  nothingFound: 'No times were found. Try a greater distance or other choices.',
  whyEmpty: {
    'no-churches': 'We know of no church within {{miles}} miles.',
    'no-times':
      'There are churches within {{miles}} miles, but we do not know these times for any.',
    language: 'Within {{miles}} miles, the times that we know are all in other languages.',
    days: 'Within {{miles}} miles, the times that we know are all on other days.',
    triduum:
      'The usual Masses are not said during the Triduum, and no church within {{miles}} miles has listed others.',
    cancelled: 'Within {{miles}} miles, the times for these days are all cancelled.',
  },
  showAnyLanguage: 'Show every language',
  showSoonest: 'Show the soonest',
  searchWithin: 'Search within {{miles}} miles',
  askAParish: 'Find a parish to ask',
  triduum:
    'The usual Masses are not said during the Triduum. Good Friday has no Mass, so its liturgy of the Lord’s Passion is listed instead.',
  vigil: 'Vigil',
};
