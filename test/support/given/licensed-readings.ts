import type { Context } from '@parish/server/context';
import { importLicensedText } from '@parish/server/features/library/readings/import-licensed-text';

export function licensedReadingBuilders(context: Context) {
  return {
    /** The server keeps a day's reply in memory, so give the text before the day is first read. */
    licensedReading: (citation: string, text: string) => {
      const header = 'citation,language,text,translation,copyright';
      const row = `"${citation}",en,"${text}",Test Lectionary,© Test Press`;

      return importLicensedText(context, {
        source: Buffer.from(`${header}\n${row}`),
        parishId: null,
      });
    },
  };
}
