import type { Language } from '@parish/liturgy/vocabulary';

// The divine name is not pronounced in the liturgy: "the LORD" or "el Señor" is read in its place.
// Unlike a name, a title takes an article, except when God is spoken to: "Hear me, LORD."

interface Setting {
  /** Such as `PSA 23:1`, in our Bibles' numbering. */
  place: string;
  /** The verse before, whose sentence this one may carry on. */
  previousText: string;
}

/** Patterns for the words before and after the name, by which to tell how it is used. */
interface Grammar {
  callBefore: RegExp;
  pauseAfter: RegExp;
  appositionBefore: RegExp;
  appositionAfter: RegExp;
  sentenceStart: RegExp;
}

const english: Grammar = {
  callBefore: /\bO\s$/,
  pauseAfter: /^(?: of Armies| God| my God| our God)*[,.;!?—]/,
  appositionBefore: /\b(?:I|Lord|King|God|Redeemer),\s$/,
  appositionAfter:
    /^(?: of Armies)?,\s(?:the (?:God|Holy One|Redeemer)|your (?:God|Redeemer)|who)\b/,
  sentenceStart: /(?:^|[.!?][”’)\s]*|[“‘])[\s(]*$/,
};

const spanish: Grammar = {
  callBefore: /\boh\s$/i,
  pauseAfter: /^(?: de los ejércitos| Dios| mi Dios| mío| nuestro)*[,.;!?—”]/i,
  appositionBefore: /\b(?:yo|yo mismo|rey|dioses),\s$/i,
  appositionAfter:
    /^(?: de los ejércitos)?,\s(?:(?:el|tu|su|[nv]uestro) Dios|que |quien |pues,|él es)/i,
  sentenceStart: /(?:^|[.!?:][”’»"')\s]*|[“‘«]|\s["'])[\s(¡¿—]*$/,
};

const pauseBefore = /(?:^|[^\p{L}\s])\s*$/u;

/** Prayers that the patterns would take for statements: "LORD, the God of Israel, there is…" */
const spokenToGod = new Set([
  'GEN 24:12',
  'GEN 24:42',
  'GEN 32:9',
  'JDG 21:3',
  '1SA 3:9',
  '1SA 23:11',
  '2SA 7:27',
  '1KI 8:23',
  '1KI 18:36',
  '2KI 19:15',
  '2KI 19:17',
  '2KI 20:3',
  '1CH 17:23',
  '1CH 29:10',
  '1CH 29:18',
  '2CH 6:14',
  '2CH 6:16',
  '2CH 6:17',
  '2CH 20:6',
  'EZR 9:15',
  'NEH 1:5',
  'PSA 15:1',
  'PSA 35:10',
  'PSA 88:1',
  'PSA 99:8',
  'PSA 119:169',
  'PSA 143:7',
  'ISA 37:16',
  'ISA 37:18',
  'ISA 38:3',
  'JER 11:20',
  'JER 14:22',
  'LAM 1:20',
  'JON 1:14',
]);

/** Statements that the patterns would take for prayers: "The LORD, he is God!" */
const spokenOfGod = new Set([
  'GEN 24:7',
  'GEN 24:40',
  'EXO 6:3',
  'EXO 17:15',
  'EXO 33:19',
  'EXO 34:5',
  'EXO 34:6',
  '1KI 18:39',
  'PSA 24:8',
  'PSA 47:5',
  'PSA 94:23',
  'ISA 42:21',
  'JER 23:6',
  'JER 33:16',
  'HOS 12:5',
  'ZEP 3:5',
  'ZEP 3:15',
  'HAG 1:14',
]);

export function replaceDivineName(text: string, language: Language, setting: Setting): string {
  return language === 'en' ? replaceInEnglish(text, setting) : replaceInSpanish(text, setting);
}

function replaceInEnglish(verse: string, setting: Setting): string {
  const text = verse
    .replaceAll('Yah, Yahweh,', 'Yahweh')
    .replaceAll('you Yahweh are', 'you, Yahweh, are')
    .replaceAll('—Yahweh what', '—Yahweh, what')
    .replaceAll('the good Yahweh', 'the good LORD')
    .replaceAll('Lord Yahweh', 'Lord GOD')
    .replace(/Yahweh(?=,? the Lord[,.])/g, 'GOD')
    .replaceAll('YAHWEH', 'THE LORD');

  return text.replace(/\bYah(?:weh)?\b/g, (name, index: number) => {
    const before = `${setting.previousText} ${text.slice(0, index)}`;
    const after = text.slice(index + name.length);

    if (isSpokenTo(english, setting.place, before, after)) return 'LORD';

    return english.sentenceStart.test(before) ? 'The LORD' : 'the LORD';
  });
}

function replaceInSpanish(verse: string, setting: Setting): string {
  const text = verse
    .replace(/Yah, Yahvé,|Jehová|\bYah\b/g, 'Yahvé')
    .replaceAll('Yahvé-salom', '«El Señor es paz»')
    .replace(/(?<=Señor,? )Yahvé|Yahvé(?=,? (?:el |mi |nuestro )?Señor)/g, 'Dios')
    .replace(/(?<=\b[Ee]l (?:mismo|propio|buen) )Yahvé/g, 'Señor')
    .replace(/(?<!\p{L})([Aa]|[Dd]e)(\s)Yahvé/gu, '$1l$2Señor')
    .replaceAll('A YAHVÉ', 'AL SEÑOR')
    .replaceAll('YAHWEH', 'EL SEÑOR');

  return text.replace(/Yahvé/g, (name, index: number) => {
    const before = `${setting.previousText} ${text.slice(0, index)}`;
    const after = text.slice(index + name.length);

    if (isSpokenTo(spanish, setting.place, before, after)) return 'Señor';

    return spanish.sentenceStart.test(before) ? 'El Señor' : 'el Señor';
  });
}

/** God is spoken to when pauses set the name off, unless it stands beside another word for him. */
function isSpokenTo(grammar: Grammar, place: string, before: string, after: string): boolean {
  if (grammar.callBefore.test(before)) return true;
  if (!pauseBefore.test(before)) return false;
  if (spokenToGod.has(place)) return true;
  if (spokenOfGod.has(place) || !grammar.pauseAfter.test(after)) return false;

  return !grammar.appositionBefore.test(before) && !grammar.appositionAfter.test(after);
}
