// Parts of patterns, for English and Spanish names and their short forms. They need the flags `iu`.

const wordEnd = String.raw`(?!\p{L})`;

export const weekdayName = `(?:${[
  '(?:sun|mon|tues|wednes|thurs|fri|satur|week)days?|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat',
  'domingos?|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bados?|dom|lun|mi[eé]|jue|vie|s[aá]b',
].join('|')})${wordEnd}`;

export const spanishMonthName = `(?:enero|febrero|marzo|abril|mayo|junio|julio|agosto|sep?tiembre|octubre|noviembre|diciembre|ene|abr|dic)${wordEnd}`;

const englishMonthName = `(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)${wordEnd}`;

export const monthName = `(?:${englishMonthName}|${spanishMonthName})`;
