import type { ColumnCorrection, ContactColumn, Meaning } from '@parish/contract/office';
import { saysNo, saysYes, wordsOf } from './cells';
import { type Phrasing, phrasingOf } from './refusal-headings';
import { anyDate, anyOtherValue, type ColumnSurvey, isRefusal, valueOf } from './survey-columns';

/** What each sort of cell means. One that is not listed is asked about. */
const meanings: Record<Phrasing, Partial<Record<'yes' | 'no' | 'blank' | 'other', Meaning>>> = {
  negative: { yes: 'no', no: 'yes', blank: 'yes' },
  detail: { yes: 'no', no: 'yes', blank: 'yes', other: 'no' },
  positive: { yes: 'yes', no: 'no', blank: 'skip' },
  preference: { yes: 'yes', no: 'no', blank: 'yes' },
  doubtful: { no: 'yes', blank: 'yes' },
  unclear: { blank: 'yes' },
  notes: {},
};

const plainRefusals = [
  /^(please )?(do not|never|no|stop) ((send|any|more|mass|bulk|group|parish) )*(emails?|contact)( please)?$/,
  /^(un ?sub(scribed?)?|(non|not) ?subscribed|opt(ed)? ?out|dnc|declined|refused|denied|not allowed)$/,
  /^(cleaned|(hard )?bounced|(postal mail|mail|paper|phone|text) only)$/,
  /^(no ((enviar|mandar|desea|quiere|recibir) )*(correos?( electronicos?)?|emails?|contactar)|(dad[oa] de )?baja|(des|no )suscrit[oa])$/,
];

const plainAgreements = [
  /^((all )?emails? )?(allowed|ok|okay|only)$|^((ok to|allow|all) )?(emails?|contact)$/,
  /^(all|any|both|active|subscribed?|opt(ed)? ?in|confirmed|granted|implied|express|no preference)$/,
  /^(activ[oa]|suscrit[oa]|permitido|acepta|autorizad[oa]|correo electronico)$/,
];

export interface RefusalReading {
  answers: ContactColumn['answers'];
  meaningOf: (cell: string) => Meaning | null;
}

export function readRefusal(
  survey: ColumnSurvey,
  corrected: ColumnCorrection['answers'] = [],
): RefusalReading {
  const phrasing = phrasingOfColumn(survey);
  const counts = phrasing === 'notes' ? survey.refusals : survey.values;

  const answers = [...counts].map(([value, rows]) => {
    const correction = corrected.find((answer) => answer.value === value);

    return { value, rows, meaning: correction?.meaning ?? meaningOfValue(value, phrasing) ?? null };
  });
  const answersByValue = new Map(answers.map((answer) => [answer.value, answer]));

  function meaningOf(cell: string) {
    if (phrasing === 'notes' && !isRefusal(cell)) return 'yes';

    const answer = answersByValue.get(valueOf(cell)) ?? answersByValue.get(anyOtherValue);
    return answer?.meaning ?? null;
  }

  return { answers, meaningOf };
}

function phrasingOfColumn({ heading, samples, values, refusals }: ColumnSurvey): Phrasing {
  // Otherwise an "OK to Email" that the parish has never filled in would leave everyone out.
  if (samples.length === 0) return 'unclear';

  const isFreeText =
    /note|comment|remark|nota|comentario/i.test(heading) || values.has(anyOtherValue);
  return phrasingOf(heading) ?? (isFreeText && refusals.size > 0 ? 'notes' : 'unclear');
}

function meaningOfValue(value: string, phrasing: Phrasing): Meaning | undefined {
  const meaning = meanings[phrasing];

  if (/^(|-+|n\/?a|null)$/i.test(value)) return meaning.blank;
  if (saysNo(value)) return meaning.no;
  if (saysYes(value) || value === anyDate) return meaning.yes;

  const words = wordsOf(value);
  if (plainRefusals.some((phrase) => phrase.test(words))) return 'no';

  // Under "Do Not Contact", the word "Email" or "All" is no agreement.
  const canAgree = phrasing === 'positive' || phrasing === 'preference';
  if (canAgree && plainAgreements.some((phrase) => phrase.test(words))) return 'yes';

  return meaning.other;
}
