import { posix } from 'node:path';
import { wordLimits } from '@parish/contract/office';
import { parseXml, type XmlElement } from '@rgrove/parse-xml';
import { decodeText } from '../../../files/decode-text';
import { openZip, unpack } from '../../../files/zip';
import { Refusal } from '../../../refusal';
import { tooLong } from '../pieces/fit-blocks';
import { childrenOf } from './xml';

/** A .docx is a zip of parts. These are their bytes, by path. */
export type WordFile = Map<string, Uint8Array>;

export interface Relationship {
  id: string;
  /** Such as `image`, `hyperlink` or `header`. */
  type: string;
  /** A part's path, or an address outside the file. We never fetch one. */
  target: string;
}

const howToSave = 'Choose Save As, and then PDF or Word Document (.docx).';
const damaged = 'The file is damaged. Open it, and save a new copy.';

// Both a .doc and an encrypted .docx are "compound files", which begin with these bytes.
const compoundFile = 'd0cf11e0';

export async function openWordFile(bytes: Buffer): Promise<WordFile> {
  const complaint = complaintAbout(bytes);
  if (complaint) throw new Refusal('bad_input', complaint);

  const parts = await openZip(bytes, wordLimits.unpackedMegabytes);
  const markupBytes = parts
    .filter(({ filename }) => isMarkup(filename))
    .reduce((total, part) => total + part.uncompressedSize, 0);
  if (markupBytes > wordLimits.markupMegabytes * 1024 * 1024) throw tooLong();

  const file = await unpack(parts);
  if (tagsIn(file) > wordLimits.markupTags) throw tooLong();

  return file;
}

/** A tag of four bytes takes hundreds once it is parsed, so bytes alone do not bound memory. */
function tagsIn(file: WordFile): number {
  const tagStart = '<'.charCodeAt(0);
  let total = 0;

  for (const [path, part] of file) {
    if (isMarkup(path)) total += part.filter((byte) => byte === tagStart).length;
  }
  return total;
}

function complaintAbout(bytes: Buffer): string | undefined {
  if (bytes.toString('latin1', 0, 2) === 'PK') return undefined;

  if (bytes.toString('hex', 0, 4) !== compoundFile) return notWord().message;

  return bytes.includes('EncryptedPackage', 0, 'utf16le')
    ? 'This document is protected by a password. Save a copy without one.'
    : `This is in an older Office format, such as .doc or .pub. ${howToSave}`;
}

export function notWord(): Refusal {
  return new Refusal('bad_input', `This is not a PDF or a Word document. ${howToSave}`);
}

function isMarkup(path: string): boolean {
  return /\.(xml|rels)$/i.test(path);
}

export function readPart(file: WordFile, path = ''): XmlElement | undefined {
  const bytes = file.get(path);
  if (!bytes || !isMarkup(path)) return undefined;

  try {
    return parseXml(decodeText(bytes, damaged)).root ?? undefined;
  } catch {
    throw new Refusal('bad_input', damaged);
  }
}

/** What a part refers to. The empty path is the file as a whole. */
export function relationshipsOf(file: WordFile, path: string): Relationship[] {
  const { dir, base } = posix.parse(path);
  const list = readPart(file, posix.join(dir, '_rels', `${base}.rels`));

  return childrenOf(list).map(
    ({ attributes: { Id = '', Type = '', Target = '', TargetMode } }) => ({
      id: Id,
      type: posix.basename(Type),
      target: TargetMode === 'External' ? Target : posix.resolve('/', dir, Target).slice(1),
    }),
  );
}
