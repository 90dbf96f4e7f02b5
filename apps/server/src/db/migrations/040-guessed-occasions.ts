import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createGuesses(db);

  await sql`
    update events set occasion = true where names_occasion(title);

    update occurrence_changes set details = details_with_occasion(details, occasion)
    from events where id = event_id and details ? 'title';

    -- The next import would otherwise take each guess for a change that staff had made.
    update imported_events set source = source_with_occasion(source) where source ? 'fields';

    update imported_events
    set before_hold = before_hold || jsonb_build_object(
      'base', source_with_occasion(before_hold -> 'base'),
      'ours', source_with_occasion(before_hold -> 'ours')
    )
    where before_hold ? 'base';

    drop function source_with_occasion, details_with_occasion, names_occasion;
  `.execute(db);
}

/** The words are a copy of `guessOccasion`'s, so that a later guess does not alter this migration. */
async function createGuesses(db: Kysely<unknown>) {
  await sql`
    create function names_occasion(title text) returns boolean language sql as $$
      select
        subject ~ any (array[
          '\\y(funeral|christian burial|burial mass|exequias?|exequial|cuerpo presente|sepelio)\\y',
          '\\y(memorial mass|requiem( mass)?|mass of (the )?resurrection)( for\\y|\\s*[-–—:])',
          '\\y(wedding|nuptials?|matrimony|convalidation|boda|nupcial|matrimonio|casamiento)\\y',
          '\\y(quinceanera|quince|(quince|xv|15) ?anos|sweet (15|16|sixteen))\\y'
        ])
        and subject !~ all (array[
          '\\y(all souls|faithful departed|deceased|parishioners|difuntos|annual|anual|monthly)\\y',
          '\\y(mensual|anniversar(y|ies)|aniversarios?|jubilee|renewal|renovacion|cana|easter)\\y',
          '\\y(ministry|ministers?|committee|team|choir|meeting|class(es)?|prep(aration)?|planning)\\y',
          '\\y(ministerio|comite|equipo|coro|reunion|junta|clases?|platicas?|preparacion)\\y',
          '\\y(workshop|seminar|training|retreat|taller|retiro)\\y'
        ])
      from regexp_replace(
        lower(translate(title, 'áéíóúñÁÉÍÓÚÑ', 'aeiounaeioun')),
        '\\y(after|before|following|during|between|despues|antes|durante|tras'
          || '|intentions?|intencion(es)?|thanksgiving|sponsored|requested)\\y.*',
        ''
      ) as subject
    $$;

    -- A changed date stores only what differs from its series.
    create function details_with_occasion(details jsonb, usual boolean) returns jsonb
    language sql as $$
      select case
        when names_occasion(details ->> 'title') <> usual
        then details || jsonb_build_object('occasion', not usual)
        else details
      end
    $$;

    create function source_with_occasion(source jsonb) returns jsonb language sql as $$
      select source || jsonb_build_object(
        'fields', (source -> 'fields') || jsonb_build_object('occasion', usual),
        'changes', (
          select coalesce(jsonb_agg(
            change || jsonb_build_object('details', details_with_occasion(change -> 'details', usual))
          ), '[]')
          from jsonb_array_elements(source -> 'changes') as change
        )
      )
      from names_occasion(source #>> '{fields,title}') as usual
    $$;
  `.execute(db);
}
