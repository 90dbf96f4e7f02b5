import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Two citations were misprinted. Their licensed text moves, unless the right one has its own.
    update licensed_passages as passage
    set citation = respelling.corrected
    from (values
      ('ISA 50:5-50:9a', 'ISA 50:4c-50:9a'),
      (
        'PSA 106:6-106:7ab, PSA 106:19-106:22, PSA 106:21-106:22',
        'PSA 106:6-106:7ab, PSA 106:19-106:20, PSA 106:21-106:22'
      )
    ) as respelling (misprinted, corrected)
    where passage.citation = respelling.misprinted
      and not exists (
        select from licensed_passages as other
        where (other.language, other.citation, other.use)
          = (passage.language, respelling.corrected, passage.use)
      );
  `.execute(db);
}
