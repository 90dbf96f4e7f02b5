import type { ParishColour } from '@parish/contract';
import { html, type SafeHtml } from '../pages/html';
import { withLinks } from '../pages/with-links';
import { colouredStyles, columnWidth, styles } from './styles';

/** A piece of an email, written for both its parts so that they cannot drift apart. */
export interface Block {
  html: SafeHtml;
  text: string;
}

export interface Link {
  label: string;
  url: string;
}

/** Outlook for Windows lays out only tables. Screen readers skip one with this role. */
export const layoutTable = html.raw`role="presentation" cellpadding="0" cellspacing="0"`;

export function paragraph(text: string): Block {
  return { text, html: asParagraph(html`${text}`) };
}

/** A paragraph whose web addresses, emails and phone numbers are links. */
export function prose(text: string): Block {
  return { text, html: asParagraph(withLinks(text)) };
}

function asParagraph(words: SafeHtml): SafeHtml {
  return html`<p dir="auto" style="${styles.paragraph}">${withBreaks(words)}</p>`;
}

/** Outlook ignores white-space. */
export function withBreaks(words: SafeHtml): SafeHtml {
  return html.raw`${String(words).replace(/\r?\n/g, '<br>\n')}`;
}

export function note(text: string): Block {
  const lines = withBreaks(html`${text}`);

  return { text, html: html`<p class="note" style="${styles.note}">${lines}</p>` };
}

export function noteLink({ label, url }: Link): Block {
  const link = html`<a href="${url}" style="${styles.quietLink}">${label}</a>`;

  return {
    text: `${label}: ${url}`,
    html: html`<p class="note" style="${styles.note}">${link}</p>`,
  };
}

export function largeCode(code: string): Block {
  return { text: code, html: html`<p style="${styles.code}">${code}</p>` };
}

export function button({ label, url }: Link, colour: ParishColour): Block {
  return {
    text: `${label}: ${url}`,
    html: html`<table ${layoutTable} style="${styles.paragraph}">
      <tr>
        <td class="button" style="${colouredStyles(colour).button}">
          <a href="${url}" style="${styles.buttonLabel}">${label}</a>
        </td>
      </tr>
    </table>`,
  };
}

export function linkRows(links: Link[], colour: ParishColour): Block {
  const rows = links.map(
    ({ label, url }) =>
      html`<tr>
        <td class="row" style="${styles.row}">
          <a href="${url}" style="${colouredStyles(colour).rowLink}">${label}&nbsp;&rsaquo;</a>
        </td>
      </tr>`,
  );

  return {
    text: links.map(({ label, url }) => `${label}: ${url}`).join('\n'),
    html: html`<table ${layoutTable} width="100%">
      ${rows}
    </table>`,
  };
}

interface Picture extends Link {
  /** A JPEG or a PNG. Outlook for Windows shows no WebP. */
  source: string;
  width: number;
  /** It stands in for a picture that is blocked. */
  description: string;
}

/** It states no height, so that a blocked picture leaves no tall gap. */
export function picture({ source, width, description, label, url }: Picture): Block {
  const caption = noteLink({ label, url });

  return {
    text: `${description}\n${caption.text}`,
    html: html`<p style="margin:0 0 8px">
        <a href="${url}" style="text-decoration:none">
          <img
            src="${source}"
            width="${Math.min(width, columnWidth)}"
            alt="${description}"
            style="${styles.picture}"
          />
        </a>
      </p>
      ${caption.html}`,
  };
}
