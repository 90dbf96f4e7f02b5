import type { Terms } from './meaning';

export const grammarTerms: Terms[] = [
  ['and, or, also, plus, as well as, y, o, tambien', { kind: 'and' }],
  ['to, through, thru, a, al', { kind: 'to' }],
  [
    `until, till, til, ends, ending, concludes, concluding, closes, closing, hasta, termina,
    terminando`,
    { kind: 'until' },
  ],
  ['at, in, inside, en, a las, a la', { kind: 'at' }],
  ['followed by, preceded by, then, seguida de, seguido de, seguida por, luego', { kind: 'then' }],
  ['with, includes, including, con', { kind: 'with' }],
  ['except, excluding, but not, exception, excepto, menos, salvo', { kind: 'except' }],
  ['no, none, not, n/a, no hay, no habra, sin, ninguna', { kind: 'no' }],
  [
    `before, after, following, follows, to follow, prior, preceding, during, afterwards, antes,
    despues, durante, al terminar, al finalizar`,
    { kind: 'relative' },
  ],
  [
    `appointment, appointments, appt, appts, by apt, by request, on request, upon request,
    arrangement, anytime, any time, call, contact the, as announced, as scheduled, as needed,
    to be announced, tba, tbd, varies, vary, see bulletin, check bulletin, consult bulletin,
    the bulletin, in bulletin, perpetual, 24/7, 24 hours, 24 hour, 24 hrs, around the clock, all day,
    cita, citas, con cita, llame, llamar, el boletin, ver boletin, perpetua, 24 horas, todo el dia`,
    { kind: 'arrangement' },
  ],
  ['half hour, half an hour, one hour, an hour, media hora, una hora', { kind: 'duration' }],
  [
    `the, of, on, from, for, is, are, be, will, every, each, all, our, an, by, between, only, time,
    times, schedule, schedules, scheduled, hours, regular, regularly, weekly, week, weeks,
    sacrament, sacraments, celebrated, celebration, held, heard, offered, available, begins, begin,
    beginning, starts, start, starting, immediately, oclock, eucharistic, obligation, day, days,
    of the blessed sacrament, of the most blessed sacrament, liturgical, services, el, la, los, las,
    de, del, desde, para, por, es, son, cada, todos, todas, entre, solo, horario, horarios, hora,
    horas, semanal, semanales, sacramento, sacramentos, eucaristica, al santisimo, del santisimo,
    dia, dias, location, language, notes, lugar, idioma, as follows, about, approx, approximately, around,
    aproximadamente, the following, we, there, has, have, celebrate, offer, offers, take place,
    takes place, usually, normally, currently, se, hay, celebra, celebran, ofrece, ofrecen`,
    { kind: 'filler' },
  ],
  // What a web page has between its times.
  [
    `learn more, read more, see more, view more, view details, view all, more info, more information,
    details, click here, directions, get directions, map, join us, please join us, welcome,
    all are welcome, note, please note, bienvenidos`,
    { kind: 'link' },
  ],
  ['perpetual help, perpetuo socorro', { kind: 'word' }],
];
