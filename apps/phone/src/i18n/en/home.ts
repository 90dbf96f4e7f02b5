export const home = {
  todaysReadings: 'Today’s readings',
  nextMass: 'Next Mass',
  comingUp: 'Coming up',
  holyDay: {
    heading: '{{day}}: {{title}}',
    massTimes: 'Mass times',
    vigil: 'Vigil, {{weekday}}',
    noneListed: 'The parish has listed no Mass for this day.',
    unknown: 'The Mass times for this day are not known. Ask the parish.',
    over: 'The day’s Masses are over.',
    notLoaded: 'The Mass times could not be loaded.',
    noneComing: 'There is no holy day in the coming week.',
  },
  fullCalendar: 'Full calendar',
  yourParishes_one: 'Your parish',
  yourParishes_other: 'Your parishes',
  parishDetails: 'Weekly times, directions and contact',
};
