/** The Table of Liturgical Days (Universal Norms, 59). The lower number takes precedence. */
export const ranks = {
  triduum: 1.1,
  primaryDay: 1.2,
  solemnity: 1.3,
  properSolemnity: 1.4,
  feastOfTheLord: 2.5,
  sunday: 2.6,
  feast: 2.7,
  properFeast: 2.8,
  privilegedWeekday: 2.9,
  memorial: 3.1,
  properMemorial: 3.11,
  weekday: 3.13,
  // The Table has 3.12. It follows the weekday here because it may be left out, and so must not
  // give the day its colour.
  optionalMemorial: 3.14,
  commemoration: 4,
};

export const rankNames = new Map([
  [ranks.triduum, 'easter triduum'],
  [ranks.primaryDay, 'primary liturgical days'],
  [ranks.solemnity, 'solemnity'],
  [ranks.properSolemnity, 'solemnity'],
  [ranks.feastOfTheLord, 'feast'],
  [ranks.sunday, 'sunday'],
  [ranks.feast, 'feast'],
  [ranks.properFeast, 'feast'],
  [ranks.privilegedWeekday, 'ferial'],
  [ranks.memorial, 'memorial'],
  [ranks.properMemorial, 'memorial'],
  [ranks.weekday, 'ferial'],
  [ranks.optionalMemorial, 'optional memorial'],
  [ranks.commemoration, 'commemoration'],
]);
