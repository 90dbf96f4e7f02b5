import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { LocalDate } from './fields';
import { Picture } from './images';
import { limits } from './limits';

export const blockTypes = ['heading', 'paragraph', 'image', 'schedule', 'announcement'] as const;
export type BlockType = (typeof blockTypes)[number];

const ScheduleRow = z.object({
  label: z.string(),
  value: z.string(),
  /** Whether the calendar's row is as it came, or was then edited. A row that staff added has none. */
  origin: z.enum(['calendar', 'edited']).optional(),
});
export type ScheduleRow = z.infer<typeof ScheduleRow>;

const ScheduleWeek = z.object({ firstDay: LocalDate, language: z.enum(languages) });
export type ScheduleWeek = z.infer<typeof ScheduleWeek>;

export const Block = z.object({
  type: z.enum(blockTypes),
  /** Above an announcement or a schedule. */
  title: z.string().optional(),
  /** The words. Under an image they are its caption, and under a schedule a note. */
  text: z.string().optional(),
  rows: z.array(ScheduleRow).optional(),
  /** The week of the calendar that a schedule was filled from. */
  week: ScheduleWeek.optional(),
  /** The `url` of one of this parish's uploads, or of library art. */
  imageUrl: z.string().optional(),
  /** What a screen reader says for an image. */
  description: z.string().optional(),
  /** What `imageUrl` names. The server adds it to replies and ignores it in requests. */
  picture: Picture.optional(),
  /** The number of the PDF's page that it came from. */
  page: z.number().int().optional(),
});
export type Block = z.infer<typeof Block>;

function absentIfNull<Value>(schema: z.ZodType<Value, Value>) {
  return schema.nullish().transform((value) => value ?? undefined);
}

const NewScheduleRow = z.object({
  label: z.string().max(limits.titleLength),
  value: z.string().max(limits.scheduleValueLength),
  origin: ScheduleRow.shape.origin,
});

export const PageNumber = z.int32().min(1).max(limits.bulletinPages);

export const NewBlock = z.object({
  type: Block.shape.type,
  title: absentIfNull(z.string().max(limits.titleLength)),
  text: absentIfNull(z.string().max(limits.blockTextLength)),
  rows: absentIfNull(z.array(NewScheduleRow).max(limits.scheduleRows)),
  week: absentIfNull(ScheduleWeek),
  imageUrl: absentIfNull(z.string().max(limits.descriptionLength)),
  description: absentIfNull(z.string().max(limits.descriptionLength)),
  page: absentIfNull(PageNumber),
});

export const NewBlocks = z.array(NewBlock).max(limits.bulletinBlocks);

/** False for a block that was added and left blank, which a reader should not draw. */
export function hasContent({ type, title, text, rows = [], imageUrl }: Block): boolean {
  switch (type) {
    case 'heading':
    case 'paragraph':
      return isWritten(text);
    case 'announcement':
      return isWritten(title) || isWritten(text);
    case 'schedule':
      return isWritten(title) || isWritten(text) || rows.some(isWrittenRow);
    case 'image':
      return isWritten(imageUrl);
  }
}

export function isWrittenRow({ label, value }: ScheduleRow): boolean {
  return isWritten(label) || isWritten(value);
}

function isWritten(words = ''): boolean {
  return words.trim() !== '';
}
