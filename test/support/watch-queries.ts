import type { Context } from '@parish/server/context';

/** A context that notes how many rows each of its queries returns. */
export function watchQueries(context: Context) {
  const rowCounts: number[] = [];
  const db = context.db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => {
      rowCounts.push(result.rows.length);
      return Promise.resolve(result);
    },
  });

  return { context: { ...context, db }, rowCounts };
}
