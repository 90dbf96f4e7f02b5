import { readDays, readLanguage } from '../../../schedule/written-schedule/read-schedule';

/** A label that an export puts before a remark, as in "tags: livestream". */
const label = /^(tags?|notes?)\s*:\s*/i;

/** These only repeat another cell, or say that there is nothing to say. */
const emptyRemarks = [
  /^((holy|daily|weekday|weekend|sunday|morning) )?(mass|misa)$/i,
  /^(saturday )?vigil( mass)?$/i,
  /^(confessions?|reconciliation|daily|weekly|every|recurring|before|after)$/i,
  /^(tags?|notes?|none|n\/a|(no )?location( not)?( specified)?)$/i,
];

const weeksOfMonth =
  /^((1st|2nd|3rd|4th|5th|first|second|third|fourth|fifth|last|and|&)[ ,]*)+( ?of the month)?$/i;

interface Remarks {
  weeks?: string;
  language?: string;
  isByAppointment?: boolean;
  others: string[];
}

/** Sorts the parts of a Notes cell, such as "1st & 3rd; creole; or by appointment". */
export function readRemarks({ notes = '', pattern = '' }: { notes?: string; pattern?: string }) {
  const remarks: Remarks = { others: [] };

  for (const part of notes.split(/[;\n]/)) {
    const remark = part.trim().replace(label, '');
    const repeatsDays =
      readDays(remark) !== undefined || remark.toLowerCase() === pattern.toLowerCase();
    if (remark === '' || repeatsDays || emptyRemarks.some((empty) => empty.test(remark))) continue;

    const language = readLanguage(remark);

    if (language) remarks.language = language;
    else if (weeksOfMonth.test(remark)) remarks.weeks = remark.replace(/ of the month/i, '');
    else if (/^(or |and )?by appointment$/i.test(remark)) remarks.isByAppointment = true;
    else if (!remarks.others.includes(remark)) remarks.others.push(remark);
  }

  return remarks;
}
