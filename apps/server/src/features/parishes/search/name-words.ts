// The words of churches' names. None of this applies to towns: San Antonio is not St. Anthony.
import { plainWords } from '../../../text/search-words';

const titles = `
  saint san santa santo, holy santa santo sagrada sagrado santisima santisimo,
  most santisima santisimo, blessed santisimo beato beata, sacred sagrado sagrada,
  our nuestra nuestro, lady senora virgen, virgin virgen, mother madre, queen reina, king rey,
  lord senor, god dios, christ cristo, child infant nino, prince principe,
  apostle apostol, baptist bautista, evangelist evangelista, archangel arcangel, angel angeles,
  martyr martir martires, worker obrero, farmer labrador, great magno,
  cathedral catedral, chapel capilla, mission mision, shrine santuario, center centre centro,
  monastery monasterio, community comunidad`;

const devotions = `
  heart corazon, family familia, spirit espiritu ghost, trinity trinidad, cross cruz,
  sacrament sacramento, rosary rosario, name nombre, blood sangre, precious preciosa, faith fe,
  immaculate inmaculada inmaculado immaculada purisima, conception concepcion,
  assumption asuncion, annunciation anunciacion, visitation visitacion, nativity natividad,
  incarnation encarnacion, presentation presentacion, epiphany epifania,
  transfiguration transfiguracion, resurrection resurreccion, risen resucitado,
  redeemer redentor, savior saviour salvador, good buen, shepherd shepard pastor, all todos,
  divine divina divino, mercy misericordia merced, providence providencia, peace paz, light luz,
  grace gracia, hope esperanza, charity caridad, victory victoria, refuge refugio,
  sorrows dolores dolors, perpetual perpetuo, help socorro auxiliadora, counsel consejo,
  miraculous milagrosa, medal medalla, star estrella, sea mar, snows nieves, valley valle,
  lake lago, mount monte, carmel carmen carmelo, guadalupe guadalupana, loreto loretto,
  pompeii pompei`;

const saints = `
  agnes ines, albert alberto, alphonsus alfonso, ambrose ambrosio, andrew andres,
  ann anne anna ana, anthony antonio antony, aquinas aquino, assisi asis, augustine agustin,
  bartholomew bartolome, benedict benito, bernard bernardo, bridget brigid brigida,
  catherine katherine catharine katharine catalina, cecilia cecelia, charles carlos,
  christopher cristobal, clare claire clara, clement clemente, denis dennis, dominic domingo,
  edward eduardo, elizabeth elisabeth isabel, ferdinand fernando, francis francisco francesco,
  frances francisca, george jorge, gerard gerardo, gertrude gertrudis, gregory gregorio,
  helen helena elena, henry enrique, ignatius ignacio, isidore isadore isidro ysidro,
  james santiago, jerome jeronimo geronimo, joachim joaquin, joan juana, arc arco, john juan,
  joseph jose joe, jude judas, lawrence laurence lorenzo, lazarus lazaro, louis luis, lucy lucia,
  luke lucas, magdalene magdalen magdalena, margaret margarita, mark marcos, martha marta,
  mary maria marie, matthew mathew mateo, matthias mathias, michael micheal miguel,
  nicholas nicolas, patrick patricio pat, paul pablo, peter pedro, philip phillip felipe,
  pius pio, raphael rafael, raymond ramon, robert roberto, roch rocco roque, rose rosa,
  sharbel charbel, stephen steven esteban, teresa theresa therese teresita, thaddeus tadeo,
  thomas tomas, timothy timoteo, vincent vicente, william guillermo, xavier javier,
  ii 2, x 10 tenth, xxiii 23`;

/** Each holds the spellings of one word, in English and Spanish. */
const groups = [titles, devotions, saints].join(',').split(',').map(plainWords);

// A word may be in several groups: "santa" is both Saint and Holy.
const spellings = new Map<string, string[]>();
for (const group of groups) {
  for (const word of group) spellings.set(word, [...(spellings.get(word) ?? []), ...group]);
}

const commonWords = plainWords(`
  saint san santa santo holy most blessed our lady nuestra senora
  chapel capilla mission mision center community
`);

/** The word with its other spellings and its translations. */
export function spellingsOf(word: string): string[] {
  return spellings.get(word) ?? [word];
}

export function isNameWord(word: string): boolean {
  return spellings.has(word);
}

/** So many names have it that it is no match by itself. */
export function isCommonWord(word: string): boolean {
  return commonWords.includes(word);
}
