// The blocks of an email that is read like a page, such as a bulletin.
import type { ParishColour, ScheduleRow } from '@parish/contract';
import { scheduleLayoutOf, sharpWidthOf } from '@parish/presentation';
import { html } from '../pages/html';
import { withLinks } from '../pages/with-links';
import { layoutTable, withBreaks, type Block } from './blocks';
import { colouredStyles, columnWidth, styles } from './styles';

/** A taller picture would push the words off the first screen. */
const tallestFigure = 420;

/** In characters. An email's column on a phone is narrower than the app's. */
const longestLineBesideLabel = 24;

export function heading(text: string, colour: ParishColour): Block {
  return {
    text: text.toUpperCase(),
    html: html`<h2 dir="auto" class="rubric" style="${colouredStyles(colour).heading}">
      ${text}
    </h2>`,
  };
}

export function subheading(text: string): Block {
  return { text, html: html`<h3 dir="auto" style="${styles.subheading}">${text}</h3>` };
}

export function together(blocks: Block[]): Block {
  return {
    text: blocks.map(({ text }) => text).join('\n'),
    html: html`${blocks.map((block) => block.html)}`,
  };
}

export function boxed(block: Block): Block {
  return {
    text: block.text,
    html: html`<table ${layoutTable} width="100%" style="${styles.paragraph}">
      <tr>
        <td class="page" style="${styles.box}">${block.html}</td>
      </tr>
    </table>`,
  };
}

export function labelledRows(rows: ScheduleRow[]): Block {
  const layout = scheduleLayoutOf(rows);
  const isStacked =
    layout === 'stacked' ||
    rows
      .flatMap(({ value }) => value.split('\n'))
      .some(({ length }) => length > longestLineBesideLabel);
  const labelWidth = layout === 'figures' ? '65%' : '35%';

  const cells = rows.map(({ label, value }) => {
    const lines = withBreaks(withLinks(value));

    if (isStacked) {
      return html`<tr>
        <td class="row" style="${styles.cell}">
          <b>${label}</b>
          <div>${lines}</div>
        </td>
      </tr>`;
    }

    return html`<tr valign="top">
      <th scope="row" align="left" width="${labelWidth}" class="row" style="${styles.cell}">
        ${label}
      </th>
      <td class="row" style="${styles.cell}">${lines}</td>
    </tr>`;
  });

  return {
    text: rows
      .map(({ label, value }) => `${label}\n  ${value.replaceAll('\n', '\n  ')}`)
      .join('\n'),
    html: html`<table width="100%" cellspacing="0" style="${styles.table}">
      ${cells}
    </table>`,
  };
}

interface Figure {
  /** A JPEG or a PNG. */
  source: string;
  width: number;
  height: number;
  description?: string;
  caption?: string;
}

export function figure({ source, width, height, description = '', caption = '' }: Figure): Block {
  const widthAtTallest = Math.ceil((tallestFigure * width) / height);
  const shownWidth = Math.min(sharpWidthOf({ width }), columnWidth, widthAtTallest);

  return {
    text: caption,
    html: html`<table ${layoutTable} width="100%" style="${styles.figure}">
      <tr>
        <td align="center">
          <img
            src="${source}"
            width="${shownWidth}"
            alt="${description}"
            style="${styles.picture}"
          />
          ${caption && html`<p class="note" style="${styles.caption}">${caption}</p>`}
        </td>
      </tr>
    </table>`,
  };
}
