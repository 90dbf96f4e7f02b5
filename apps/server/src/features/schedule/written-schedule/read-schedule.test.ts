import { describe, expect, test } from 'vitest';
import { readSchedule } from './read-schedule';
import { reasons } from './reasons';

/** Each time as "confession 1FR 15:00-16:00 es". A Mass goes without its category. */
function timesIn(text: string) {
  return readSchedule(text)
    .times.map(({ category, week, weekday, start, end, language }) =>
      [
        category.replace('mass', ''),
        `${week ?? ''}${weekday}`,
        [start, end].filter(Boolean).join('-'),
        language,
      ]
        .filter(Boolean)
        .join(' '),
    )
    .join(', ');
}

const notesIn = (text: string) =>
  readSchedule(text).notes.map((note) => `${note.category}: ${note.text}`);
const reasonsIn = (text: string) => readSchedule(text).unread.map(({ reason }) => reason);

function reads(cases: [name: string, text: string, times: string][]) {
  test.each(cases)('%s', (_name, text, times) => {
    expect(timesIn(text)).toBe(times);
  });
}

test('a time is given with all its details and its line', () => {
  const { times } = readSchedule(
    'Confessions\r\n\r\nFirst Friday 6-7pm (Spanish) in the Chapel, with music',
  );

  expect(times).toEqual([
    {
      category: 'confession',
      weekday: 'FR',
      week: 1,
      start: '18:00',
      end: '19:00',
      language: 'es',
      location: 'Chapel',
      notes: 'With music',
      line: 3,
    },
  ]);
});

test('an empty text holds nothing', () => {
  expect(readSchedule(' \n---\n')).toEqual({ times: [], notes: [], unread: [] });
});

describe('days', () => {
  reads([
    ['a range holds each day in it', 'Tues.–Thurs. 8am', 'TU 08:00, WE 08:00, TH 08:00'],
    [
      'a range may lose its dash in pasting',
      'MONFRI 7 AM',
      'MO 07:00, TU 07:00, WE 07:00, TH 07:00, FR 07:00',
    ],
    ['three days with dashes are a list', 'Mon-Wed-Fri 8am', 'MO 08:00, WE 08:00, FR 08:00'],
    ['letters are days', 'T/Th 8.30 am, M W 12:10', 'TU 08:30, TH 08:30, MO 12:10, WE 12:10'],
    ['a letter in an address is no day', 'Sun 9am at 12 W Mill St', 'SU 09:00'],
    [
      'a daily Mass is not assumed on Saturday',
      'Daily Mass 8am',
      'MO 08:00, TU 08:00, WE 08:00, TH 08:00, FR 08:00',
    ],
    ['named days replace "daily"', 'Daily Mass: 8am Tue & Thu', 'TU 08:00, TH 08:00'],
    ['ordinals give weeks of the month', '1st & last Sunday 3pm', '1SU 15:00, -1SU 15:00'],
    [
      'weeks may follow the time',
      'Sunday 9am, 2pm (2nd and 4th)',
      'SU 09:00, 2SU 14:00, 4SU 14:00',
    ],
    [
      '"first" holds for both days of a pair',
      'First Friday and Saturday 8am',
      '1FR 08:00, 1SA 08:00',
    ],
    [
      'a day after its time narrows that time alone',
      'Fri: 5pm - First Friday only, Sat: 4pm',
      '1FR 17:00, SA 16:00',
    ],
    [
      'days may follow their times',
      '5 p.m. Saturday, 8 and 10:30 a.m. Sunday',
      'SA 17:00, SU 08:00, SU 10:30',
    ],
    [
      'one day may follow its time and the next lead',
      '4pm Saturday, Sunday 8am',
      'SA 16:00, SU 08:00',
    ],
    [
      'Spanish days are read',
      'Martes a jueves 7 de la tarde\nPrimer viernes 8am',
      'TU 19:00, WE 19:00, TH 19:00, 1FR 08:00',
    ],
    ['a vigil without a day is on Saturday', 'Anticipated Mass 5:30', 'SA 17:30'],
    [
      'the morning after a vigil is Sunday’s',
      'Sunday Masses\nSaturday Vigil 5pm, 7:30, 11, 6pm',
      'SA 17:00, SU 07:30, SU 11:00, SU 18:00',
    ],
    [
      'days in brackets may lead their times',
      '(Tue) 7am, 9am (Sat) 8am',
      'TU 07:00, TU 09:00, SA 08:00',
    ],
    [
      '"Sunday Masses" may begin with Saturday',
      'Sunday Masses: Sat 4pm, Sun 9am',
      'SA 16:00, SU 09:00',
    ],
    ['a day may head another without a colon', 'Sunday obligation Sat 4pm', 'SA 16:00'],
    ['brackets may move a vigil to Saturday', 'Sunday\n4pm (Saturday, vigil Mass)', 'SA 16:00'],
    ['a holy day’s vigil is not Saturday’s', 'Holy Days: 8am; Vigil Mass 7pm', ''],
    ['a remark on one week leaves the others', 'Sat 8am (First Saturday: sung)', 'SA 08:00'],
    ['that Saturday may follow its time', 'Sunday Masses: 4pm Sat, Sun 9am', 'SA 16:00, SU 09:00'],
  ]);
});

describe('exceptions', () => {
  reads([
    ['"except" takes a day away', 'Tue-Thu 8am except Wednesday', 'TU 08:00, TH 08:00'],
    [
      'an excepted day may have its own time',
      'Tue-Thu 8am (except Wed 6pm)',
      'TU 08:00, TH 08:00, WE 18:00',
    ],
    [
      'an excepted week leaves the others',
      'Sunday 5pm (except first Sunday)',
      '2SU 17:00, 3SU 17:00, 4SU 17:00, 5SU 17:00',
    ],
    [
      'a later "no Mass" corrects a range',
      'Tue-Thu 8am\nNo Mass on Wednesday',
      'TU 08:00, TH 08:00',
    ],
    [
      '"no evening Mass" leaves the morning’s',
      'Tue-Thu 8am\nNo evening Mass on Wednesday',
      'TU 08:00, WE 08:00, TH 08:00',
    ],
    [
      'a Communion service replaces that day’s Mass',
      'Tue-Thu 8am (Thursday Communion Service)',
      'TU 08:00, WE 08:00',
    ],
    [
      'a remark on one day leaves the others',
      'Tue-Wed 8am (Wednesday is the school Mass)',
      'TU 08:00, WE 08:00',
    ],
    [
      'a day without Mass stays out of the next list',
      'Sun 9am, no Mass Monday, Tuesday 8am',
      'SU 09:00, TU 08:00',
    ],
  ]);
});

describe('hours', () => {
  reads([
    [
      'a bare list runs from morning to evening',
      'Sun 7, 9, 12:30, 5, 7',
      'SU 07:00, SU 09:00, SU 12:30, SU 17:00, SU 19:00',
    ],
    ['a list shares its last am', 'Mon 6:30 & 8 a.m.', 'MO 06:30, MO 08:00'],
    [
      'a last pm does not reach back into the morning',
      'Sun 8, 10, 12pm',
      'SU 08:00, SU 10:00, SU 12:00',
    ],
    ['the part of the day settles an hour', 'Wednesday evening at 7', 'WE 19:00'],
    ['the 24-hour clock is read', 'Domingo 07:00 y 19:00 hrs', 'SU 07:00, SU 19:00'],
    ['short forms are read', 'Sun 730a, 12 Noon, 5p', 'SU 07:30, SU 12:00, SU 17:00'],
    ['Masses may all have ends', 'Sat 5-6pm\nSun 9-10am', 'SA 17:00-18:00, SU 09:00-10:00'],
    ['a number alone in brackets is no hour', 'Sat 4pm and (2) Sun 9am', 'SA 16:00, SU 09:00'],
    ['room numbers are not hours', 'Confession Sat 3pm, rooms 1 & 2', 'confession SA 15:00'],
    [
      'an end may name the next day',
      'Adoration Fri 9pm - 7am Saturday',
      'adoration FR 21:00-07:00',
    ],
    ['an end days later makes no regular time', 'Adoration Mon 9am - 9pm Friday', ''],
    [
      'a remark may stand inside a range',
      'Adoration Tue 9am (after Mass) - 6pm',
      'adoration TU 09:00-18:00',
    ],
    ['seven on a Sunday is the morning', 'Sunday 7:30', 'SU 07:30'],
    ['six on a Saturday is the evening', 'Saturday 6:00', 'SA 18:00'],
    ['an end may be left open', 'Confessions\nSat 3pm Until Done', 'confession SA 15:00'],
    ['a range may cross noon', 'Confession Sat 11-1pm', 'confession SA 11:00-13:00'],
    ['"between" makes a range', 'Confession Sat between 3 and 4', 'confession SA 15:00-16:00'],
    ['a Spanish range is read', 'Confesiones: sábados de 4 a 5', 'confession SA 16:00-17:00'],
    [
      'three times with dashes are a list',
      'Sun 8:00 - 10:00 - 12:00',
      'SU 08:00, SU 10:00, SU 12:00',
    ],
    [
      'Adoration may run through the night',
      'Adoration: Friday 9am until Saturday 8am',
      'adoration FR 09:00-08:00',
    ],
    [
      'Benediction may end Adoration',
      'Adoration Tue 9am until Benediction at 5pm',
      'adoration TU 09:00-17:00',
    ],
    [
      'an end may stand in brackets',
      'Wed 5pm Confession (until 5:45)',
      'confession WE 17:00-17:45',
    ],
  ]);
});

describe('subjects', () => {
  reads([
    [
      'a heading holds until the next',
      'Confessions\nSat 3pm\nWed 6pm\nMasses\nSun 9am',
      'confession SA 15:00, confession WE 18:00, SU 09:00',
    ],
    [
      'a subject under a day ends with that day',
      'Saturday\nConfession\n3pm\nSunday\n9am',
      'confession SA 15:00, SU 09:00',
    ],
    [
      'subjects may follow their times',
      'Tue 5:30pm Confession, 6pm Mass',
      'confession TU 17:30, TU 18:00',
    ],
    [
      'two subjects may share a time',
      'Holy Hour and Confessions: Thu 7pm',
      'adoration TH 19:00, confession TH 19:00',
    ],
    [
      'brackets may hold another subject’s time',
      'Sat 5pm (Confessions at 4)\nSun 9am',
      'SA 17:00, confession SA 16:00, SU 09:00',
    ],
    [
      'all may stand on one line',
      'Mass Sat 4 PM Confession Sat 3 PM Office Hours Mon 9-4',
      'SA 16:00, confession SA 15:00',
    ],
    [
      'a Rosary among the Masses does not end them',
      'Mon 8am\nRosary 7:30am\nTue 8am',
      'MO 08:00, TU 08:00',
    ],
    ['Masses go on after a remark', 'Mon 8am\nNovena after Mass\nTue 8am', 'MO 08:00, TU 08:00'],
    [
      'a remark may head a day that has its Mass already',
      'Sun 9am\nRosary before Mass\nSun 8:30am',
      'SU 09:00',
    ],
    ['a Sunday evening time with a style is a Mass', 'Sun 5pm Life Teen', 'SU 17:00'],
    ['a style alone makes no weekday Mass', 'Wed 7pm Life Teen', ''],
    ['a youth night after a Mass is no Mass', 'Sun 5pm Mass, 6pm Life Teen', 'SU 17:00'],
    ['a Mass that is also streamed is a Mass', 'Sun 9am (livestreamed)', 'SU 09:00'],
    ['Masses under a broadcast’s heading are not read', 'Livestream:\nSunday Mass 9am', ''],
    [
      'a Mass that is only mentioned takes no day',
      'Mon 7am\nNursery available at the 10am Mass',
      'MO 07:00',
    ],
    [
      'a bulletin’s date does not date its schedule',
      'May 9, 2027\nMass Schedule\nSun 9am',
      'SU 09:00',
    ],
    [
      'a subject holds past a remark',
      'Sun 9am\nConfessions before Mass and Sat 3pm',
      'SU 09:00, confession SA 15:00',
    ],
    [
      'an Adoration chapel’s opening hours are read',
      'Adoration\nOpen Tue 9-5',
      'adoration TU 09:00-17:00',
    ],
    [
      'a chapel may follow the subject',
      'Mon 3pm Confession Chapel of St. Ita',
      'confession MO 15:00',
    ],
    [
      'a schedule’s first day does not date it',
      'Masses starting Sunday, May 9:\nSun 9am',
      'SU 09:00',
    ],
    [
      'a paragraph’s passing words head nothing',
      'Mass is what most unites us, whether young or old\nSun 9am',
      'SU 09:00',
    ],
    ['an unknown title is not Adoration', 'Adoration\nEmaús - Wed 7-9pm in the hall', ''],
    [
      'another church’s Masses follow a remark',
      'St. Ita\nSun 8am\nConfession before Mass\nSt. Bede\nSun 10am',
      'SU 08:00, SU 10:00',
    ],
  ]);
});

describe('languages', () => {
  reads([
    ['a language is of the time before it', 'Sun 8, 10:30 (Spanish)', 'SU 08:00, SU 10:30 es'],
    [
      'a language after a colon is of the whole list',
      'Sun 1pm, 6pm: Polish',
      'SU 13:00 pl, SU 18:00 pl',
    ],
    [
      'where English is marked, a language is of its whole list',
      'Sun 7, 9 (English), 11, 1 (Polish)',
      'SU 07:00 en, SU 09:00 en, SU 11:00 pl, SU 13:00 pl',
    ],
    [
      'a language may lead its times',
      'Sunday: Inglés 8am Español 12pm, 2pm',
      'SU 08:00 en, SU 12:00 es, SU 14:00 es',
    ],
    [
      'a heading’s language ends at the next heading',
      'Misas en español\nDom 1pm\nDaily Mass\nTue 8am',
      'SU 13:00 es, TU 08:00',
    ],
    [
      'a line’s language ends with the line',
      'Latin Mass: Sun 1pm\nMon 8am',
      'SU 13:00 la, MO 08:00',
    ],
    [
      'a language ends at the next Mass named',
      'Sat 4pm; Polish Mass Sun 3pm; Daily Mass Mon 8am',
      'SA 16:00, SU 15:00 pl, MO 08:00',
    ],
    [
      'a schedule in two languages gives each time once',
      'Sunday 12pm (Spanish)\nDomingo 12pm',
      'SU 12:00 es',
    ],
    [
      'a homily’s language is not the Mass’s',
      'Sun 1pm (Latin, with an English homily)',
      'SU 13:00 la',
    ],
  ]);

  test('a bilingual Mass has a note and no language', () => {
    expect(readSchedule('Sun 9am (Bilingual)').times).toMatchObject([
      { language: null, notes: 'Bilingual' },
    ]);
  });
});

describe('places', () => {
  test.each([
    [
      'a church may follow its time',
      'Sun 9am at St. Ita, 9am at Holy Cross Mission',
      ['St. Ita', 'Holy Cross Mission'],
    ],
    ['a church may head its times', 'St. Ita\nSat 4pm\nSt. Bede\nSun 9am', ['St. Ita', 'St. Bede']],
    [
      'a town may head its times',
      'Mass Times\nAshby\nTue 8am\nCorley\nWed 8am',
      ['Ashby', 'Corley'],
    ],
    ['a church’s initials may follow its time', 'Mon 8am HC\nTue 6pm - OLPH', ['HC', 'OLPH']],
    ['the parish’s own name is no location', 'St. Ita Parish\nSat 4pm', [null]],
    ['"the church" is no location', 'Sat 4pm in the church', [null]],
    ['an Adoration chapel may hold a Mass', 'Tue 8am - Adoration Chapel', ['Adoration Chapel']],
  ])('%s', (_name, text, locations) => {
    expect(readSchedule(text).times.map((time) => time.location)).toEqual(locations);
  });
});

describe('layout', () => {
  reads([
    [
      'ornaments and odd spaces are passed over',
      '⛪ **SUNDAY**\u00a0🕘\u200b 9\u202fAM',
      'SU 09:00',
    ],
    ['words that ran together are parted', 'ConfessionsSat3:00pm', 'confession SA 15:00'],
    ['a wrapped line is joined', 'Monday,\nTuesday at\n8am', 'MO 08:00, TU 08:00'],
    [
      'days may stand below their times',
      '4:00 PM\nSaturday\n8:00 AM\nSunday',
      'SA 16:00, SU 08:00',
    ],
    [
      'languages may stand below their times',
      'Sunday\n8am\nEnglish\n12pm\nSpanish\nMonday\n8am',
      'SU 08:00 en, SU 12:00 es, MO 08:00',
    ],
    [
      'subjects may stand below their times',
      'Saturday\n3pm\nConfession\n5pm\nMass',
      'confession SA 15:00, SA 17:00',
    ],
    [
      'a footnote is read where its mark stands',
      'Sun 8am, 12pm*\n*Spanish',
      'SU 08:00, SU 12:00 es',
    ],
    [
      'a table’s columns may be days',
      'Saturday\tSunday\n5pm\t8am\n\t10am',
      'SA 17:00, SU 08:00, SU 10:00',
    ],
    [
      'a table’s columns may be subjects',
      'Day\tMass\tConfession\nMon\t8am\nTue\t\t6pm',
      'MO 08:00, confession TU 18:00',
    ],
    [
      'columns may be lined up with spaces',
      'Masses      Confessions\nSat 5pm     Wed 6pm',
      'SA 17:00, confession WE 18:00',
    ],
  ]);
});

describe('standing notes', () => {
  test.each([
    ['Confessions\nSat 3-4 or by appt', 'confession: Or by appt'],
    ['Confessions: 30 minutes before each Mass', 'confession: 30 minutes before each Mass'],
    [
      'Confesiones: jueves después de la misa de 7pm',
      'confession: Jueves después de la misa de 7pm',
    ],
    ['Holy days: 8:00 am and 7:00 pm', 'mass: Holy days: 8:00 am and 7:00 pm'],
    ['Holy Day Masses\n8am, 7pm', 'mass: Holy Day: 8am, 7pm'],
    ['Perpetual Adoration in the chapel', 'adoration: Perpetual Adoration in the chapel'],
    ['Adoration: Monday 9am through Friday 9pm', 'adoration: Monday 9am through Friday 9pm'],
    [
      'Fri 8am followed by Adoration until noon',
      'adoration: Fri 8am followed by Adoration until noon',
    ],
    ['Summer Schedule\nSun 8am', 'mass: Summer: Sun 8am'],
    ['Sunday 9am, 5pm (Sept-May)', 'mass: Sunday: 5pm (Sept-May)'],
    ['Saturday 5pm (4pm in winter)', 'mass: Saturday 5pm (4pm in winter)'],
    ['Every other Saturday 9am', 'mass: Every other Saturday 9am'],
    [
      'Confessions: Thursday before First Friday 7pm',
      'confession: Thursday before First Friday 7pm',
    ],
  ])('%j has the note %j', (text, note) => {
    expect(notesIn(text)).toEqual([note]);
  });

  test('a time for part of the year is no regular time', () => {
    expect(timesIn('Sat 4pm (Nov - March), 5pm (April - Oct)\nSun 9am')).toBe('SU 09:00');
  });
});

describe('what is left unread', () => {
  test('a part of a line is reported in its own words', () => {
    expect(readSchedule('Sun 9am\nMon 8am; Office hours 9-4').unread).toEqual([
      { line: 2, text: 'Office hours 9-4', reason: 'Office hours are not Mass times' },
    ]);
  });

  test.each([
    ['Sunday TV Mass 6:30am', reasons.broadcast],
    ['Church open daily 7am-7pm', reasons.opening],
    ['Friday 8am Communion Service', reasons.communionService],
    ['Friday 8am (Communion service with the deacon)', reasons.communionService],
    ['Baptisms: 2nd Sunday 1pm', reasons.otherActivity],
    ['Friday 7pm Praise & Worship', reasons.otherActivity],
    ['Zumba: Wednesday 6pm', reasons.unclearSubject],
    ['Masses\nWednesday 6pm Choir', reasons.unclearSubject],
    ['Masses\nThursday 7pm CYO', reasons.unclearSubject],
    ['Confessions\nMonday 7pm Zumba', reasons.unclearSubject],
    ['Chapel lights dim Monday at 7pm', reasons.unclearSubject],
    ['Adoration: Tue 9am-5pm Confession, Sat 3pm', reasons.unclearSubject],
    ['Father hopes soon to add another Sunday Mass at 6pm', reasons.prose],
    ['Sign up for the 9am Sunday Mass', reasons.prose],
    ['Neighboring churches: Sun 8am', reasons.otherParish],
    ['Sat 5pm\nSat 3:30-4:15pm', reasons.rangeAmongMasses],
    ['Christmas Eve 4pm and 10pm', reasons.feast],
    ['Monday, Jan 11 8am', reasons.date],
    ['Sat 16 5:00 pm', reasons.date],
    ['Sunday 5pm - suspended', reasons.notHeld],
    ['Monday: No Mass', reasons.notHeld],
    ['Weekend Masses\n8am', reasons.noDay],
    ['Sun 9am\nConfessions 3:30-4:30', reasons.noDay],
    ['Tuesday 7:00', reasons.unclearHalf],
    ['Sunday 12:00 AM', reasons.unlikelyHour],
    ['Monday 9am-4pm', reasons.longMass],
    ['(413) 555-0100', reasons.noTime],
    ['Adoration on Thursdays', reasons.noTime],
    ['Masses     Confessions\nSat 5pm    Sat 3pm\nSun 9am', reasons.unclearColumn],
    [`Confession by appointment ${'very '.repeat(60)}soon`, reasons.longNote],
  ])('%j is left because "%s"', (text, reason) => {
    expect(reasonsIn(text)).toEqual([reason]);
  });

  test('times under a table that lost its columns are not read', () => {
    expect(timesIn('Saturday\nSunday\n5pm\n8am')).toBe('');
  });

  test('a weekday under an unknown heading is not read', () => {
    expect(timesIn('Sun 9am\nQuilting Circle\nTuesday 9am')).toBe('SU 09:00');
  });

  test('every day under a feast is left', () => {
    expect(timesIn('Holy Week\nThursday 7pm\nFriday Liturgy 3pm')).toBe('');
  });
});
