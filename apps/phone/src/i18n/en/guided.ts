export const guided = {
  titles: { rosary: 'Holy Rosary', chaplet: 'Divine Mercy', stations: 'Stations of the Cross' },
  about: {
    chaplet:
      'Saint Faustina’s prayer for mercy on the whole world. It is often said at three o’clock, the hour of the Lord’s death.',
    stations:
      'Walk with Jesus from Pilate’s court to the tomb. The fourteen stations are prayed above all on Fridays and in Lent.',
  },
  sets: { joyful: 'Joyful', luminous: 'Luminous', sorrowful: 'Sorrowful', glorious: 'Glorious' },
  days: {
    joyful: 'Monday and Saturday',
    luminous: 'Thursday',
    sorrowful: 'Tuesday and Friday',
    glorious: 'Wednesday and Sunday',
  },
  withBeads: 'Pray it bead by bead',
  byStations: 'Pray them station by station',
  begin: 'Begin',
  beginAgain: 'Begin again',
  beginAt: 'Or begin at',
  goOn: 'Continue: {{part}}',
  lead: 'Lead me aloud',
  leadHint: 'Your phone says each prayer and moves on.',
  pause: 'Pause',
  tapAnywhere: 'Tap anywhere for the next prayer.',
  next: 'Next prayer',
  previous: 'Previous prayer',
  counted: '{{name}}, {{number}}\u00A0of\u00A0{{times}}',
  scriptureCredit: 'Adapted from a public-domain translation by eBible.org.',
  amen: 'Amen',
  lastWords: {
    rosary: 'Queen of the most holy Rosary, pray for us.',
    chaplet: 'Jesus, I trust in You.',
    stations: 'Passion of Christ, strengthen me.',
  },
};
