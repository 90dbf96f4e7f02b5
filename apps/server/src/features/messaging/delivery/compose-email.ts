import { longestImageSide, type FlyerPage } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { audienceName, dotted, shorten } from '@parish/presentation';
import { linkRows, note, noteLink, picture, prose, type Block } from '../../../emails/blocks';
import { layOutEmail, type Letter } from '../../../emails/layout';
import type { Mail } from '../../../gateways/mailer';
import type { Letterhead } from './letterhead';
import type { Notice } from './notice';
import { wording } from './wording';

/** What a notice says, which is known before it is sent. */
export type NoticeContent = Omit<Notice, 'id' | 'parishId' | 'groupId' | 'kind' | 'bulletinId'>;

interface Reader {
  to: string;
  language: Language;
  /** A test or a preview goes to no list, and so has none. */
  links?: { choicesUrl: string; unsubscribeUrl: string };
}

const pictureWidth = 1280;
const descriptionLength = 500;

export function prepareEmail(content: NoticeContent, letterhead: Letterhead) {
  return prepareLetters(content, (language) => writeLetter(content, letterhead, language));
}

/** Does once what is the same for everyone. The result composes one reader's mail. */
export function prepareLetters(content: NoticeContent, write: (language: Language) => Letter) {
  const letters = { en: write('en'), es: write('es') };

  return (reader: Reader): Mail => {
    const letter = letters[reader.language];

    return {
      ...layOutEmail({ ...letter, footer: [...letter.footer, ...waysOut(reader)] }),
      to: reader.to,
      fromName: audienceName(content),
      replyTo: content.replyTo,
      unsubscribeUrl: reader.links?.unsubscribeUrl,
      purpose: 'message',
    };
  };
}

/** What we add below the parish's own words. */
export function closingOf(content: NoticeContent, letterhead: Letterhead, language: Language) {
  const { address, phone, timesUrl, bulletinUrl } = letterhead;
  const words = wording[language];

  const links = [{ label: words.times, url: `${timesUrl}?language=${language}` }];
  if (bulletinUrl)
    links.push({ label: words.bulletin, url: `${bulletinUrl}?language=${language}` });

  return {
    replyNote: content.replyTo.length > 0 ? words.youCanReply : null,
    links,
    footerLines: [
      [content.parishName, address, phone].filter(Boolean).join('\n'),
      words.whyYouGetThis(audienceName(content)),
    ],
  };
}

function writeLetter(content: NoticeContent, letterhead: Letterhead, language: Language): Letter {
  const { parishName, groupName, title, body, flyer } = content;
  const { colour, serverUrl } = letterhead;
  const { replyNote, links, footerLines } = closingOf(content, letterhead, language);

  return {
    language,
    sender: parishName,
    colour,
    subject: title,
    previewLine: body,
    rubric: groupName,
    title,
    blocks: [
      prose(body),
      ...flyerPictures(flyer, serverUrl, language),
      ...(replyNote ? [note(replyNote)] : []),
      linkRows(links, colour),
    ],
    footer: footerLines.map(note),
  };
}

function flyerPictures(pages: FlyerPage[], serverUrl: string, language: Language): Block[] {
  const { flyer, flyerPage } = wording[language];

  return pages.map((page, index) => {
    const name = pages.length === 1 ? flyer : flyerPage(index + 1);

    return pagePicture(page, name, serverUrl, language);
  });
}

/** A printed page, whose small print needs a way to enlarge it. */
export function pagePicture(page: FlyerPage, name: string, serverUrl: string, language: Language) {
  return picture({
    source: pictureSource(serverUrl, page),
    width: page.width,
    description: dotted(name, shorten(page.description, descriptionLength)),
    label: wording[language].openFullSize,
    url: pictureSource(serverUrl, page, longestImageSide),
  });
}

export function pictureSource(serverUrl: string, { url }: { url: string }, width = pictureWidth) {
  return `${serverUrl}${url}?format=jpeg&width=${width}`;
}

function waysOut({ language, links }: Reader): Block[] {
  const { choose, unsubscribe } = wording[language];
  if (!links) return [note(choose), note(unsubscribe)];

  return [
    noteLink({ label: choose, url: links.choicesUrl }),
    noteLink({ label: unsubscribe, url: links.unsubscribeUrl }),
  ];
}
