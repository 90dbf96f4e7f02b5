import type { ColumnUse } from '@parish/contract/office';
import { saysNo, saysNothing, saysYes } from './cells';
import { groupKeyOf } from './group-names';
import { isEmailUse, namesParent, rankOfHeading, useOfHeading } from './headings';
import { isAboutSomethingElse, phrasingOf } from './refusal-headings';
import { isStatus } from './statuses';
import type { ColumnSurvey } from './survey-columns';

export interface GuessedColumn extends ColumnSurvey {
  readAs: ColumnUse | null;
}

const usesAboutPerson: ColumnUse[] = [
  'name',
  'firstName',
  'lastName',
  'mobile',
  'birthDate',
  'age',
  'child',
];

/** How each column is read unless staff correct it. `groupKeys` are those of the parish's groups. */
export function guessUses(surveys: ColumnSurvey[], groupKeys: Set<string>): GuessedColumn[] {
  const columns = surveys.map((survey) => ({ ...survey, readAs: guessUse(survey, groupKeys) }));

  findEmailsByValues(columns);
  keepOneEmailEach(columns);
  ignoreChildOfParents(columns);

  return columns;
}

function guessUse(survey: ColumnSurvey, groupKeys: Set<string>): ColumnUse | null {
  const { heading, refusals, hasAddresses } = survey;
  const values = [...survey.values.keys()];

  // ParishSOFT's "Group Name" is a family's standing, such as Active or Contributor Only.
  if (/^group.?name$/i.test(heading) && values.some(isStatus)) return 'status';

  const use = useOfHeading(heading);
  if (use) return use;

  if (phrasingOf(heading)) return 'refusal';
  if (refusals.size > 0 && !hasAddresses && !isAboutSomethingElse(heading)) return 'refusal';

  if (heading === '') return values.some(isStatus) ? 'status' : null;

  const isTicked = values.every((value) => saysYes(value) || saysNo(value) || saysNothing(value));
  return isTicked && groupKeys.has(groupKeyOf(heading)) ? 'group' : null;
}

/** Only where no heading gives any, since "Entered By" and "Emergency Contact" hold addresses too. */
function findEmailsByValues(columns: GuessedColumn[]): void {
  if (columns.some(({ readAs, hasAddresses }) => isEmailUse(readAs) && hasAddresses)) return;

  const found = columns.filter(({ readAs, hasAddresses }) => !readAs && hasAddresses);
  const hasNoHeader = columns.every(({ heading }) => heading === '');
  const isDoubtful = ({ heading }: GuessedColumn) =>
    /student|child|teen|youth|emergency|alumn|hij[oa]/i.test(heading);
  if (!hasNoHeader && (found.length > 1 || found.some(isDoubtful))) return;

  for (const column of found) column.readAs = 'email';
}

/** Someone with a home and a work address gets one copy. */
function keepOneEmailEach(columns: GuessedColumn[]): void {
  const [, ...spares] = columns
    .filter(({ readAs }) => readAs === 'email')
    .sort((a, b) => rankOfHeading(a.heading) - rankOfHeading(b.heading));

  for (const column of spares) column.readAs = 'spareEmail';
}

/** In a class list every address is a parent's, while the name and the age are the child's. */
function ignoreChildOfParents(columns: GuessedColumn[]): void {
  const emails = columns.filter(({ readAs }) => isEmailUse(readAs));
  if (emails.length === 0 || !emails.every(({ heading }) => namesParent(heading))) return;

  for (const column of columns.filter(({ heading }) => !namesParent(heading))) {
    if (column.readAs && usesAboutPerson.includes(column.readAs)) column.readAs = null;
  }
}
