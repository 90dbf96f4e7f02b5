import { reasons } from '../reasons';
import type { Terms } from './meaning';

export const subjectTerms: Terms[] = [
  [
    `mass, masses, holy mass, holy masses, liturgy, liturgies, divine liturgy, eucharist,
    holy eucharist, eucharistic liturgy, eucharistic celebration, eucharistic celebrations, worship,
    holy sacrifice, misa, misas, santa misa, santas misas, eucaristia, eucaristias, liturgia`,
    { kind: 'category', category: 'mass' },
  ],
  [
    `confession, confessions, conf, reconciliation, reconciliations, penance, confesion, confesiones,
    reconciliacion, penitencia`,
    { kind: 'category', category: 'confession' },
  ],
  [
    `adoration, eucharistic adoration, eucharist adoration, exposition, holy hour, holy hours,
    adoration of the eucharist, adoration of the holy eucharist, exposition of the eucharist,
    exposition of the holy eucharist, adoracion, exposicion, hora santa, santisimo`,
    { kind: 'category', category: 'adoration' },
  ],
  [
    `office, offices, office hours, parish office, church office, business hours, rectory hours,
    parish hours, secretary, oficina, oficinas, despacho, secretaria, horario de atencion`,
    { kind: 'activity', reason: reasons.office, overrules: true },
  ],
  [
    `open, opens, unlocked, church hours, chapel hours, building hours, visiting hours,
    school hours, abierta, abierto, abre`,
    { kind: 'activity', reason: reasons.opening, overrules: false },
  ],
  [
    `tv, television, radio, channel, cable, ewtn, fm, airs, aired, online only, livestream only,
    virtual, zoom, canal`,
    { kind: 'activity', reason: reasons.broadcast, overrules: true },
  ],
  [
    `communion service, communion services, communion, eucharistic service, liturgy of the word,
    word service, word and communion, scap, comunion, celebracion de la palabra,
    liturgia de la palabra, paraliturgia`,
    { kind: 'activity', reason: reasons.communionService, overrules: true },
  ],
  [
    `funeral, funerals, wedding, weddings, quinceanera, quinceaneras, private mass, prison, jail,
    penance service, first reconciliation, first communion, funerales, boda, bodas`,
    { kind: 'activity', reason: reasons.otherActivity, overrules: true },
  ],
  [
    'nearby, neighboring, other parishes, area parishes, otras parroquias, parroquias cercanas',
    { kind: 'activity', reason: reasons.otherParish, overrules: true },
  ],
  [
    `rosary, novena, novenas, chaplet, devotion, devotions, benediction, reposition, vespers, lauds,
    compline, matins, angelus, litany, liturgy of the hours, divine office, stations,
    way of the cross, prayer, prayers, morning prayer, evening prayer, night prayer,
    praise and worship, prayer and worship, worship night,
    procession, baptism, baptisms, marriage, marriages, matrimony, anointing, sick,
    ccd, rcia, ocia, psr, catechism, catechesis, formation, education, religious ed, sunday school,
    confirmation, class, classes, study, group, groups, meeting, meetings, meets, club, ministry,
    council, committee, society, guild, legion, knights, scouts, practice, rehearsal, rehearsals,
    bingo, pantry, kitchen, food, store, shop, bookstore, library, coffee, donuts, doughnuts,
    breakfast, lunch, dinner, supper, fish fry, social, fellowship, concert, festival, retreat, tour,
    tours, events, youth night, spiritual direction, rosario, santo rosario, coronilla, bendicion,
    visperas, laudes, via crucis, viacrucis, oracion, oraciones, reflexion, bautismo, bautismos, bautizo,
    bautizos, matrimonio, matrimonios, uncion, presentaciones, catecismo, catequesis, doctrina,
    formacion, clase, clases, platica, platicas, estudio, grupo, grupos, reunion, junta, ensayo,
    despensa, tienda, retiro, program, programs, faith sharing, aa, al anon, alpha, edge, lecture,
    talk, workshop, preschool, daycare, hospitality, outreach, wake, cenacle, cenaculo`,
    { kind: 'activity', reason: reasons.otherActivity, overrules: false },
  ],
  [
    `livestream, livestreams, livestreamed, livestreaming, live stream, live streamed,
    live streaming, stream, streamed, streaming, broadcast, broadcasts, televised, recorded, online,
    watch, youtube, facebook, transmision, transmitida, televisada, en vivo, en linea`,
    { kind: 'stream' },
  ],
  // These take place during a Mass, so the time is still a Mass's.
  ['childrens liturgy, childrens liturgy of the word, open to all', { kind: 'word' }],
  [
    `life teen, lifeteen, teen, youth, young adult, student, family, contemporary, folk, guitar,
    charismatic, traditional, solemn, sung, quiet, candlelight, juvenil, jovenes`,
    { kind: 'word', isStyle: true },
  ],
];
