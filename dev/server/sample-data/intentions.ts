import type { Context } from '@parish/server/context';
import { listFreeMasses } from '@parish/server/features/schedule/intentions/free-masses';
import { saveIntention } from '@parish/server/features/schedule/intentions/save-intention';
import { noAuthor } from '@parish/stand-ins/server/no-author';

// Invented names. An empty text leaves its Mass free.
const texts = [
  '† Walter Brandvold, from his grandchildren',
  '† Consuelo Arriaga',
  'For the people of the parish',
  'Tom and Irene Kowalczyk, on their 50th anniversary',
  '† Nguyễn Văn Thành',
  '',
  'In thanksgiving, from the Okafor family',
  '',
  'For the holy souls',
];

/** Most of the next few Masses of the parish that the sample staff work for. */
export async function addSampleIntentions(context: Context): Promise<void> {
  const { id } = await context.db
    .selectFrom('parishes')
    .select('id')
    .where('name', '=', 'St. Mary of the Prairie')
    .executeTakeFirstOrThrow();
  const masses = await listFreeMasses(context, id, {});

  for (const [index, text] of texts.entries()) {
    const mass = masses[index];
    if (mass) await saveIntention(context, noAuthor, mass.eventId, mass.originalStart, { text });
  }
}
