import { hasContent, isWrittenRow, type Block as EditionBlock } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import {
  boxed,
  figure,
  heading,
  labelledRows,
  subheading,
  together,
} from '../../../emails/article-blocks';
import { prose, type Block } from '../../../emails/blocks';
import { pagePicture, pictureSource } from './compose-email';
import type { Letterhead } from './letterhead';
import type { MailedEdition } from './load-edition';
import { wording } from './wording';

// Gmail cuts an email off at 102 kB, and the link to unsubscribe with it. Encoding can double the
// size of accented text.
const mostBytes = 36_000;

// A mail app loads every picture at once, perhaps on a phone's data.
const mostPictures = 8;

/** An edition's opening blocks, as many as suit an email. */
export function excerptOf(edition: MailedEdition, letterhead: Letterhead, language: Language) {
  const written = edition.blocks.filter(hasContent);
  const blocks: Block[] = [];
  let bytes = 0;
  let pictures = 0;

  for (const next of written) {
    const block = toEmailBlock(next, edition, letterhead, language);

    bytes += Buffer.byteLength(String(block.html));
    if (next.type === 'image') pictures++;
    if (bytes > mostBytes || pictures > mostPictures) break;

    blocks.push(block);
  }

  const isWhole = blocks.length === written.length;
  while (!isWhole && written[blocks.length - 1]?.type === 'heading') blocks.pop();

  return { blocks, isWhole };
}

function toEmailBlock(
  { type, title, text = '', rows = [], picture, description = '', page }: EditionBlock,
  { pageUrls }: MailedEdition,
  { colour, serverUrl }: Letterhead,
  language: Language,
): Block {
  if (type === 'image' && picture) {
    const source = pictureSource(serverUrl, picture);
    const isPage = page !== undefined && pageUrls.includes(picture.url);

    return isPage
      ? pagePicture({ ...picture, description }, wording[language].page(page), serverUrl, language)
      : figure({ ...picture, source, description, caption: text });
  }

  const headline = title ? [subheading(title)] : [];
  const words = text ? [prose(text)] : [];

  switch (type) {
    case 'heading':
      return heading(text, colour);
    case 'announcement':
      return boxed(together([...headline, ...words]));
    case 'schedule':
      return together([...headline, labelledRows(rows.filter(isWrittenRow)), ...words]);
    default:
      return prose(text);
  }
}
