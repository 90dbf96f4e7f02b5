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
  soonest: 'Soonest',
  occasion: { sunday: 'This Sunday', 'holy-day': 'Next holy day' },
  anyLanguage: 'Any language',
  within: 'Within {{miles}} mi',
  hint: 'Type a city or a ZIP to see the times there.',
  near: 'Near {{place}}',
  whichPlace: 'Which one?',
  unknownPlace: 'No such place was found. Try a ZIP or a larger town.',
  nothingFound: 'No times were found. Try a greater distance or other choices.',
  triduum:
    'The usual Masses are not said during the Triduum. Good Friday has no Mass, so its liturgy of the Lord’s Passion is listed instead.',
  usualTimesOnly: 'Usual time, not confirmed for this holy day',
  vigil: 'Vigil',
};
