export const staffDays = {
  title: 'Special days',
  consoleDetail: 'Christmas, Holy Week, holy days and snow',
  anyDay: 'Snow, or any other day',
  yearAhead: 'The year ahead',
  status: { closed: 'Closed', confirmed: 'Confirmed', toPlan: 'To plan' },
  openDay: 'Change or close',

  sheetTitle: 'Special day',
  fromLastYear: 'Last year’s times are filled in. Look them over, then save.',
  eve: 'The evening before',
  closed: 'Closed all day',
  closedHint: 'Only what is ticked below takes place.',
  regular: 'Regular time',
  cancelled: 'Cancelled',
  toBeCancelled: 'To be cancelled',
  cancelRegular: 'Cancel the regular times',
  countsForFeast: 'Counts for the feast',
  passionLiturgy: 'Good Friday’s liturgy',
  addTimes: 'Add times on {{date}}',
  addExample: '4pm, 6pm Spanish, midnight',
  unread: 'This could not be read. Begin each time with its hour and am or pm, as in “7pm”.',
  add: 'Add',
  pickTime: 'Pick a time',
  remove: 'Remove this time',
  putBack: 'Put back “{{title}}”',

  noFeastMass: 'No Mass counts for the feast.',
  unconfirmed: 'Not confirmed yet. If these times are right, save them as they are.',
  changedMeanwhile:
    'These times were changed while you worked. The sheet now shows those changes with yours. Look it over, then save.',
  problems: {
    unread: 'Not saved yet. Correct or clear the times that could not be read.',
    untitled: 'Not saved yet. Check the title of each time.',
    tooMany: 'Not saved yet. A sheet can have {{limit}} added times at most.',
  },
  saved: 'Times saved',

  notTold: 'Parishioners are notified only if you tell them.',
  told: 'The parish was told on {{date}} at {{time}}.',
  changedSinceTold:
    'The parish was told on {{date}} at {{time}}, but the times have changed since.',
  tellAgain: 'Tell the parish again',
};
