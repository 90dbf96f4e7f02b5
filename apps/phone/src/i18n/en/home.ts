export const home = {
  todaysReadings: 'Today’s readings',
  nextMass: 'Next Mass',
  comingUp: 'Coming up',
  fullCalendar: 'Full calendar',
  yourParishes_one: 'Your parish',
  yourParishes_other: 'Your parishes',
  parishDetails: 'Weekly times, directions and contact',
};
