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
export type NoticeContent = Omit<Notice, 'id' | 'parishId' | 'groupId' | 'bulletinId'>;

interface Reader {
  to: string;
  language: Language;
  /** A test or a preview goes to no list, and so has none. */
  links?: { choicesUrl: string; unsubscribeUrl: string };
}

const flyerWidth = 1280;
const descriptionLength = 500;

/** Does once what is the same for everyone. The result composes one reader's mail. */
export function prepareEmail(content: NoticeContent, letterhead: Letterhead) {
  const letters = {
    en: writeLetter(content, letterhead, 'en'),
    es: writeLetter(content, letterhead, 'es'),
  };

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
  const { flyer, flyerPage, openFullSize } = wording[language];

  return pages.map(({ url, width, description }, index) => {
    const name = pages.length === 1 ? flyer : flyerPage(index + 1);

    return picture({
      source: `${serverUrl}${url}?format=jpeg&width=${flyerWidth}`,
      width,
      description: dotted(name, shorten(description, descriptionLength)),
      label: openFullSize,
      url: `${serverUrl}${url}?format=jpeg&width=${longestImageSide}`,
    });
  });
}

function waysOut({ language, links }: Reader): Block[] {
  const { choose, unsubscribe } = wording[language];
  if (!links) return [note(choose), note(unsubscribe)];

  return [
    noteLink({ label: choose, url: links.choicesUrl }),
    noteLink({ label: unsubscribe, url: links.unsubscribeUrl }),
  ];
}
