import type { PassageEdit, PassageQuery } from '@parish/contract/office';
import { citationKey } from '@parish/liturgy/scripture';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { isCitation } from './cited-passages';
import { updateCopyrights } from './import-licensed-text';

/** The text belongs to the passage, so it changes on every day that has it. */
export async function editPassage({ db }: Context, { replaces, ...edit }: PassageEdit) {
  const passage = { ...edit, citation: storedCitation(edit.citation) };

  await db.transaction().execute(async (transaction) => {
    const saved = await transaction
      .insertInto('licensedPassages')
      .values(passage)
      .onConflict((conflict) =>
        conflict
          .columns(['language', 'citation', 'use'])
          .doUpdateSet(passage)
          .where('licensedPassages.text', 'in', [replaces, passage.text]),
      )
      .returning('citation')
      .executeTakeFirst();
    if (!saved) throw new Refusal('edited_meanwhile', 'Someone else has changed this passage');

    await updateCopyrights(transaction, [passage]);
  });
}

export async function removePassage({ db }: Context, { citation, use, language }: PassageQuery) {
  await db
    .deleteFrom('licensedPassages')
    .where('language', '=', language)
    .where('citation', '=', storedCitation(citation))
    .where('use', '=', use)
    .execute();
}

function storedCitation(citation: string): string {
  if (!isCitation(citation)) {
    throw new Refusal('bad_input', 'The citation must be written like "1 Sm 3:3b-10, 19"');
  }

  return citationKey(citation);
}
