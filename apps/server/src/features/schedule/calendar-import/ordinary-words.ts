// Title words that identify no person, in English and then Spanish, without accents.

function wordsOf(text: string): Set<string> {
  return new Set(text.trim().split(/\s+/));
}

// By themselves Ramos and Santos are surnames, and "por" says whom a Mass is for.
export const ordinaryPhrases = /\b(domingo de ramos|todos los santos|por (el|la|las|los))\b/g;

// No month or saint is here, since those are people's names too.
export const wordsOfAnyWorship = wordsOf(`
  confession confessions reconciliation penance sacrament service communal parish heard available
  hour hours time times mass masses vigil adoration eucharistic exposition benediction rosary
  sunday monday tuesday wednesday thursday friday saturday
  sundays mondays tuesdays wednesdays thursdays fridays saturdays
  daily weekly weekday weekend first morning noon afternoon evening night
  advent christmas eve day lent lenten ash palm holy week good easter pentecost
  english spanish bilingual church chapel confessional
  a after and at before during following from in of on or the to until

  confesion confesiones reconciliacion penitencia penitencial sacramento servicio comunitaria
  parroquial hora horario misa misas vigilia adoracion eucaristica exposicion santisimo
  domingo domingos lunes martes miercoles jueves viernes sabado sabados
  diaria diarias primer manana mediodia tarde noche
  adviento navidad cuaresma ceniza semana santa santo pascua pentecostes
  ingles espanol bilingue iglesia templo capilla confesionario
  al antes de del despues durante el en hasta la las los o y
`);

export const wordsOfMassAndAdoration = wordsOf(`
  divine liturgy eucharist blessed most perpetual silent nocturnal novena chaplet mercy vespers
  prayer praise worship devotions stations cross procession ashes distribution blessing
  anticipated solemn sung high low traditional contemporary choir music
  family children youth teen school student community healing funeral wedding nuptial memorial
  communion confirmation graduation livestream livestreamed live stream streamed
  latin vietnamese polish portuguese korean french italian tagalog creole asl
  midnight dawn sunrise early monthly summer winter second third fourth last
  solemnity feast obligation lord lords supper nativity epiphany ascension assumption annunciation
  immaculate conception corpus christi sacred heart all saints souls thanksgiving new year years
  cathedral basilica shrine oratory main hall gym cemetery with by followed

  divina liturgia eucaristia perpetua nocturna rosario coronilla misericordia procesion bendicion
  dominical pascual anticipada solemne cantada tradicional familiar ninos jovenes escolar sanacion
  boda primera comunion confirmacion gallo medianoche nochebuena ano nuevo
  solemnidad fiesta precepto dia cena senor epifania inmaculada fieles difuntos
  catedral santuario parroquia salon con
`);
