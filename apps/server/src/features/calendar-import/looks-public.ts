import { guessCategory, mentionsConfession, plainTitle } from './reading/guess-category';

// No month or saint is here, since those are people's names too.
const ordinaryWords = new Set(
  `confession confessions reconciliation penance sacrament service communal parish heard available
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
  al antes de del despues durante el en hasta la las los o por y`.split(/\s+/),
);

const clockTimes = /\b\d{1,2}(:\d\d)? ?([ap]\.?m)?\b/g;

/**
 * Whether a title may be published without anyone having read it. Who goes to Confession must
 * never show, so there any word out of the ordinary is taken for a name.
 */
export function looksPublic(title: string): boolean {
  if (guessCategory(title) !== 'event' && !mentionsConfession(title)) return true;

  const withoutTimes = plainTitle(title).replace(clockTimes, ' ');
  const words = withoutTimes.match(/[\p{L}\d]+/gu) ?? [];

  return words.every((word) => ordinaryWords.has(word));
}
