import type { Cuts } from '../cut';
import { paulInSynagogue } from './speakers';

export const acts: Cuts = {
  'Acts 1:12': {
    en: '[After Jesus was taken up into heaven, the apostles] returned to Jerusalem …',
    es: '[Después de la ascensión de Jesús, los apóstoles] regresaron a Jerusalén …',
  },
  'Acts 2:1': {
    en: 'when the … had come, [the disciples] were all with …',
    es: '… Pentecostés, estaban todos [los discípulos] reunidos en un …',
  },
  'Acts 2:14': {
    en: '[On the day of Pentecost,] Peter, standing … out to [the crowd, “]You men of …',
    es: '[El día de Pentecostés,] Pedro se … dirigió a [la multitud: “]Judíos y todos …',
  },
  'Acts 2:14a': {
    en: '[On the day of Pentecost,] Peter, standing … out to [the crowd,]',
    es: '[El día de Pentecostés,] Pedro se … dirigió a [la multitud:]',
  },
  'Acts 2:36': {
    en: '[On the day of Pentecost, Peter said to the crowd: “]Let all … of Israel + know certainly that …',
    es: '[El día de Pentecostés, Pedro dijo a la multitud: “]sépalo bien todo …',
  },
  'Acts 2:42': {
    en: '[The believers] continued steadfastly in …',
    es: '[Los creyentes se] mantenían firmes en …',
  },
  'Acts 3:13': {
    en: '[Peter said to the people: “]The God of …',
    es: '[Pedro dijo al pueblo: “]El Dios de …',
  },
  'Acts 4:1': { en: 'As [Peter and John] spoke to the …' },
  'Acts 4:8': {
    en: 'Peter, filled … Spirit, said[, “]You rulers of …',
    es: 'Pedro, lleno … Espíritu Santo, [dijo: “]Gobernantes del pueblo …',
  },
  'Acts 4:13': {
    en: 'when [the rulers, elders and scribes] saw the boldness …',
    es: '… y sin preparación, [los gobernantes, los ancianos y los escribas] se quedaron asombrados …',
  },
  'Acts 4:23': {
    en: 'Being let go, [Peter and John] came to their …',
    es: 'Al quedar libres, [Pedro y Juan] volvieron a los …',
  },
  'Acts 5:17': { en: 'the high priest …' },
  'Acts 5:27': {
    en: 'When [the officers had brought the apostles,] they set them …',
    es: 'Los [guardias llevaron a los apóstoles] ante el Consejo …',
  },
  'Acts 5:34': { en: 'one stood up …', es: 'un fariseo llamado …' },
  'Acts 6:1': { en: 'in those days …' },
  'Acts 7:51': {
    en: '[Stephen said to the council: “]You stiff-necked and …',
    es: '[Esteban dijo al Consejo: “]¡Tercos, de corazón …',
  },
  'Acts 7:55': { en: '[Stephen,] being full of …', es: 'Esteban, lleno del …' },
  'Acts 8:1b': { es: '[Aquel] día se desató …' },
  'Acts 8:26': { en: 'an angel of …' },
  'Acts 9:1': { en: 'Saul, still breathing …', es: 'Saulo seguía respirando …' },
  'Acts 9:31': { en: 'the churches throughout …', es: 'la Iglesia disfrutaba …' },
  'Acts 10:34': { es: 'Pedro tomó la …' },
  'Acts 10:34a': { es: 'Pedro tomó la …' },
  'Acts 11:1': { en: 'the apostles and …' },
  'Acts 11:19': { en: '[The believers] who were scattered …', es: 'los creyentes que …' },
  'Acts 11:21b': { en: '[In Antioch] a great number …', es: '[En Antioquía,] un gran número …' },
  'Acts 12:1': { en: 'about that time …' },
  'Acts 12:24': { en: 'the word of …', es: 'la palabra de …' },
  'Acts 13:13': { en: 'Paul and his …' },
  'Acts 13:14': {
    en: '[Paul and Barnabas,] passing on from …',
    es: '[Pablo y Bernabé] continuaron su viaje …',
  },
  'Acts 13:16': { es: 'Pablo se puso …' },
  'Acts 13:22': paulInSynagogue(
    'When [God had removed Saul,] he raised up …',
    'Tras [destituir a Saúl,] Dios levantó a …',
  ),
  'Acts 13:26': paulInSynagogue('Brothers, children of …', 'Hermanos, descendientes de …'),
  'Acts 13:46': { es: 'Pablo y Bernabé [dijeron] con mucha valentía …' },
  'Acts 14:5': {
    en: '… and the Jews [of Iconium,] with their … and stone [Paul and Barnabas,]',
    es: 'Algunos gentiles y judíos [de Iconio,] junto con … complot para [maltratar y apedrear a Pablo y a Bernabé.]',
  },
  'Acts 14:19': {
    en: 'some Jews … Iconium came [to Lystra,] and having persuaded …',
    es: 'llegaron [a Listra] unos líderes judíos …',
  },
  'Acts 14:21': { en: 'When [Paul and Barnabas] had preached … News to [Derbe] and had made …' },
  'Acts 15:7': {
    en: '… and said to [the apostles and the elders, “]Brothers, you know …',
    es: '… de pie y [dijo a los apóstoles y a los ancianos: “]Hermanos, ustedes saben …',
  },
  'Acts 15:22': { en: 'it seemed good …', es: 'a los apóstoles …' },
  'Acts 16:1': { en: '[Paul] came to Derbe …', es: '[Pablo] llegó a Derbe …' },
  'Acts 16:11': { en: 'Setting sail + from Troas, we …' },
  'Acts 16:22': {
    en: 'The multitude [in Philippi] rose up together against [Paul and Silas] and the magistrates …',
    es: 'La multitud [de Filipos] se amotinó contra [Pablo y Silas,] y los magistrados …',
  },
  'Acts 17:15': { en: 'those who escorted …' },
  'Acts 18:1': { en: 'Paul departed from …', es: 'Pablo salió de …' },
  'Acts 18:23': {
    en: 'Having spent some time [in Antioch, Paul] departed and went …',
    es: 'Después de pasar [algún tiempo en Antioquía, Pablo] emprendió otro viaje …',
  },
  'Acts 20:17': {
    en: 'From Miletus [Paul] sent to Ephesus …',
    es: 'Desde Mileto [Pablo] mandó llamar a …',
  },
  'Acts 20:28': {
    en: '[Paul said to the elders of Ephesus: “]Take heed + to yourselves and …',
    es: '[Pablo dijo a los ancianos de Éfeso: “]Cuiden de sí …',
  },
  'Acts 22:3': {
    en: '[Paul said to the people: “]I am indeed …',
    es: '[Pablo dijo al pueblo: “]Yo soy judío …',
  },
  'Acts 22:30': {
    en: 'desiring to … about why [Paul was accused by the Jews, the commander] freed him from …',
    es: 'como el comandante …',
  },
  'Acts 26:19': { en: '[Paul said: “]King Agrippa, I …', es: '[Pablo dijo: “]rey Agripa, no …' },
};
