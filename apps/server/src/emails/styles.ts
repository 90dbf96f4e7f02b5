// Some mail apps drop stylesheets, so the light look is written on each element. Few load a web
// font, so Georgia stands in for Literata.
import type { ParishColour } from '@parish/contract';
import { dark, light, parishPalette } from '@parish/presentation/palettes';

export const sheetWidth = 600;
const margin = 24;
export const columnWidth = sheetWidth - 2 * margin;

const serif = 'font-family:Georgia,serif';
const sans = 'font-family:Helvetica,Arial,sans-serif';
const gold = light.liturgical.gold.edge;

export const styles = {
  body: `margin:0;background:${light.paper}`,
  hidden: 'display:none;max-height:0;overflow:hidden;mso-hide:all',
  page: `padding:20px 8px;background:${light.paper}`,
  // With a fixed layout, a long link wraps rather than widens the sheet.
  sheet: `max-width:${sheetWidth}px;table-layout:fixed;word-break:break-word`,
  ribbon: `width:0;height:20px;margin:0 0 4px auto;border:solid ${gold};border-width:0 9px 8px;border-bottom-color:transparent;mso-hide:all`,
  content: `padding:0 ${margin}px 12px;background:${light.raised};color:${light.ink};${serif};font-size:18px;line-height:28px`,
  title: `margin:8px 0 20px;${serif};font-size:28px;line-height:34px;font-weight:400`,
  paragraph: 'margin:0 0 20px',
  subheading: 'margin:0 0 8px;font-size:18px;line-height:26px',
  box: `padding:16px 16px 0;background:${light.paper};border-top:2px solid ${gold}`,
  table: `margin:0 0 20px;${sans};font-size:15px;line-height:22px`,
  cell: `padding:8px 8px 8px 0;border-top:1px solid ${light.hairline}`,
  figure: 'margin:0 0 20px;table-layout:fixed',
  caption: `margin:8px 0 0;color:${light.faded};${sans};font-size:13px;line-height:18px`,
  code: `margin:0 0 20px;${sans};font-size:36px;line-height:44px;font-weight:700;letter-spacing:6px`,
  picture: 'display:block;max-width:100%;height:auto;border:0;font-size:16px;line-height:24px',
  note: `margin:0 0 12px;color:${light.faded};${sans};font-size:14px;line-height:21px`,
  quietLink: `color:${light.faded}`,
  // Outlook for Windows pads a cell, but not a link.
  row: `mso-padding-alt:12px 0;border-top:1px solid ${light.hairline};${sans};font-size:16px;line-height:22px`,
  footer: `padding:20px ${margin}px 0`,
  buttonLabel: `display:block;padding:12px 32px;color:${light.raised};${sans};font-size:16px;line-height:24px;font-weight:700;text-decoration:none`,
};

export function colouredStyles(colour: ParishColour) {
  const { cloth } = parishPalette[colour];

  return {
    masthead: `padding:32px ${margin}px 20px;background:${cloth};border-bottom:3px solid ${gold};color:${light.raised};${serif};font-size:22px;line-height:28px`,
    rubric: `margin:0;color:${cloth};${sans};font-size:13px;line-height:20px;font-weight:700;letter-spacing:1.5px;text-transform:uppercase`,
    heading: `margin:32px 0 12px;color:${cloth};font-size:23px;line-height:29px;font-weight:400`,
    rowLink: `display:block;padding:12px 0;color:${cloth};font-weight:700;text-decoration:none`,
    button: `background:${cloth};border-radius:4px;mso-padding-alt:12px 32px`,
  };
}

/** Two elements, since Gmail drops the whole of one in which it meets something unknown. */
export function stylesheets(colour: ParishColour): string {
  const { cloth, inkOnDark } = parishPalette[colour];

  return `<style>a{color:${cloth}}</style>
    <style>@media (prefers-color-scheme:dark){
      .page{background:${dark.paper}!important}
      .content{background:${dark.raised}!important;color:${dark.ink}!important}
      a,.rubric{color:${inkOnDark}!important}
      .note,.note a{color:${dark.faded}!important}
      .row{border-color:${dark.hairline}!important}
      .button{background:${inkOnDark}!important}
      .button a{color:${dark.paper}!important}
    }</style>`;
}
