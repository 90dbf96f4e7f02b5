import { bulletinPagePath } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { dotted, formatWallTime, localeOf } from '@parish/presentation';
import { figure } from '../../../emails/article-blocks';
import { button, linkRows, note, noteLink, paragraph } from '../../../emails/blocks';
import type { Letter } from '../../../emails/layout';
import { closingOf, pictureSource, prepareLetters, type NoticeContent } from './compose-email';
import { excerptOf } from './edition-excerpt';
import type { Letterhead } from './letterhead';
import type { MailedEdition } from './load-edition';
import { wording } from './wording';

export function prepareEditionEmail(
  content: NoticeContent,
  edition: MailedEdition,
  letterhead: Letterhead,
) {
  return prepareLetters(content, (language) => writeLetter(content, edition, letterhead, language));
}

function writeLetter(
  content: NoticeContent,
  edition: MailedEdition,
  letterhead: Letterhead,
  language: Language,
): Letter {
  const { id, title, editionDate, cover } = edition;
  const { colour, serverUrl } = letterhead;
  const words = wording[language];

  const rubric = words.bulletinFor(formatWallTime(editionDate, 'date', localeOf(language)));
  const url = `${serverUrl}${bulletinPagePath(id)}?language=${language}`;
  const excerpt = excerptOf(edition, letterhead, language);
  const firstParagraph = edition.blocks.find(({ type, text }) => type === 'paragraph' && text);
  const closing = closingOf(content, { ...letterhead, bulletinUrl: null }, language);

  return {
    language,
    sender: content.parishName,
    colour,
    // With the date, Gmail does not fold editions that share a title into one conversation.
    subject: dotted(title, rubric),
    previewLine: firstParagraph?.text ?? rubric,
    rubric,
    title,
    blocks: [
      noteLink({ label: words.readElsewhere, url }),
      figure({
        ...cover.picture,
        source: pictureSource(serverUrl, cover.picture),
        description: cover.title,
        caption: cover.credit,
      }),
      ...excerpt.blocks,
      ...(excerpt.isWhole ? [] : [paragraph(words.thereIsMore)]),
      button({ label: words.wholeBulletin, url }, colour),
      ...(closing.replyNote ? [note(closing.replyNote)] : []),
      linkRows(closing.links, colour),
    ],
    footer: closing.footerLines.map(note),
  };
}
