import { defaultParishColour, type ParishColour } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { shorten } from '@parish/presentation';
import type { Mail } from '../gateways/mailer';
import { html, type SafeHtml } from '../pages/html';
import { layoutTable, type Block } from './blocks';
import { colouredStyles, sheetWidth, styles, stylesheets } from './styles';

export interface Letter {
  language: Language;
  /** The name on the masthead. */
  sender: string;
  colour: ParishColour;
  subject: string;
  /** What an inbox shows after the subject. */
  previewLine: string;
  /** A small label above the title. */
  rubric?: string | null;
  title: string;
  blocks: Block[];
  footer: Block[];
}

/** The sender of mail that no parish wrote. */
export const theService = { sender: 'Parish Community', colour: defaultParishColour };

const previewLength = 100;

// Outlook for Windows ignores max-width, and it alone reads what is in these comments.
const outlookSheet = {
  start: html.raw`<!--[if mso]><table ${layoutTable} width="${sheetWidth}"><tr><td><![endif]-->`,
  end: html.raw`<!--[if mso]></td></tr></table><![endif]-->`,
};

/** The one layout of every email that we send. */
export function layOutEmail(letter: Letter): Pick<Mail, 'subject' | 'text' | 'html'> {
  return {
    subject: letter.subject,
    text: plainTextOf(letter),
    // The templates' indentation would otherwise be sent to every reader.
    html: String(pageOf(letter)).replace(/\n\s+/g, '\n'),
  };
}

/** It has no masthead or title, which would only repeat the From and Subject lines above it. */
function plainTextOf({ blocks, footer }: Letter): string {
  const content = blocks.flatMap(({ text }) => text || []).join('\n\n');
  const signature = footer.map(({ text }) => text).join('\n');

  return signature ? `${content}\n\n-- \n${signature}` : content;
}

function pageOf(letter: Letter): SafeHtml {
  return html`<!doctype html>
    <html lang="${letter.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${letter.subject}</title>
        ${html.raw`${stylesheets(letter.colour)}`}
      </head>
      <body class="page" style="${styles.body}">
        ${hiddenPreview(letter.previewLine)}
        <table ${layoutTable} width="100%" lang="${letter.language}">
          <tr>
            <td align="center" class="page" style="${styles.page}">
              ${outlookSheet.start} ${sheetOf(letter)} ${outlookSheet.end}
            </td>
          </tr>
        </table>
      </body>
    </html>`;
}

/** A short line is padded with blanks, or an inbox would go on to quote the masthead. */
function hiddenPreview(words: string): SafeHtml {
  const line = shorten(words.replace(/\s+/g, ' '), previewLength);
  const blanks = html.raw`${'&nbsp;&zwnj;'.repeat(previewLength - line.length)}`;

  return html`<div style="${styles.hidden}">${line}${blanks}</div>`;
}

function sheetOf({ sender, colour, rubric, title, blocks, footer }: Letter): SafeHtml {
  const coloured = colouredStyles(colour);

  return html`<table ${layoutTable} width="100%" style="${styles.sheet}">
    <tr>
      <td align="left" style="${coloured.masthead}">${sender}</td>
    </tr>
    <tr>
      <td align="left" class="content" style="${styles.content}">
        <div style="${styles.ribbon}"></div>
        ${rubric && html`<p class="rubric" style="${coloured.rubric}">${rubric}</p>`}
        <h1 style="${styles.title}">${title}</h1>
        ${blocks.map((block) => block.html)}
      </td>
    </tr>
    <tr>
      <td align="left" style="${styles.footer}">${footer.map((block) => block.html)}</td>
    </tr>
  </table>`;
}
