import { dark, light } from '@parish/presentation/palettes';

/** A page's accent is red, unless its root has the class of a liturgical colour. */
const colours = `
${rulesFor(light)}
@media screen and (prefers-color-scheme: dark) {
:root { color-scheme: dark; }
${rulesFor(dark)}
}`;

function rulesFor({ paper, raised, ink, faded, hairline, danger, liturgical }: typeof light) {
  const accentOf = (vestment: typeof liturgical.red) =>
    `--accent: ${vestment.ink}; --cloth: ${vestment.cloth}; --edge: ${vestment.edge};`;

  return [
    `html { --paper: ${paper}; --raised: ${raised}; --ink: ${ink}; --faded: ${faded}; }`,
    `html { --hairline: ${hairline}; --danger: ${danger}; ${accentOf(liturgical.red)} }`,
    ...Object.entries(liturgical).map(([name, vestment]) => `.${name} { ${accentOf(vestment)} }`),
  ].join('\n');
}

/** The app's colours, as LOOK.md gives them. Pages use plain elements, and few classes. */
export const stylesheet = `
${colours}

* { box-sizing: border-box; }
body {
  margin: 0; background: var(--paper); color: var(--ink);
  font: 1.0625rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere;
}
main { max-width: 38rem; margin: 0 auto; padding: 32px 20px; }
article { padding: 12px 0; border-top: 1px solid var(--hairline); }
h1, h2, h3 { font-family: Literata, Georgia, serif; font-weight: 600; line-height: 1.25; }
a { color: var(--accent); }
small { color: var(--faded); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

label { display: block; font-weight: 600; }
input {
  width: 100%; min-height: 48px; margin: 4px 0 20px; padding: 8px 12px; font: inherit;
  border: 1px solid var(--faded); border-radius: 4px; background: var(--raised); color: inherit;
}
button, .button {
  display: inline-block; min-height: 48px; padding: 12px 20px; border: 0; border-radius: 4px;
  background: var(--accent); color: var(--paper);
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}

.rubric {
  color: var(--accent); font: 600 0.8125rem system-ui, sans-serif;
  letter-spacing: 0.12em; text-transform: uppercase;
}
.notice { padding: 12px 20px; border: 1px solid var(--hairline); background: var(--raised); }
.as-written { white-space: pre-wrap; }
.aside { color: var(--faded); font: italic 1.125rem/1.4 Literata, Georgia, serif; }
.centred { text-align: center; }
section { margin: 32px 0; }

header { position: relative; padding-top: 44px; text-align: center; }
header h1, header p { margin: 8px 0; text-wrap: balance; }
header h1 { font-size: clamp(1.75rem, 8vw, 2.5rem); }
header::before, header::after {
  content: ''; position: absolute; top: -32px; left: 50%; translate: -50%;
  clip-path: polygon(0 0, 100% 0, 100% 100%, 50% 82%, 0 100%);
}
header::before { width: 26px; height: 60px; background: var(--edge); }
header::after { width: 22px; height: 56px; background: var(--cloth); }
header:has(.portrait)::before, header:has(.portrait)::after { left: 20px; }
.portrait { margin: -76px -20px 20px; background: var(--raised); color: var(--accent); }
.portrait svg { display: block; width: 100%; }
.actions { display: flex; flex-wrap: wrap; gap: 8px; margin: 20px 0; font-size: 0.875rem; }
.actions a {
  flex: 1 0 auto; padding: 12px 8px; border: 1px solid var(--hairline); border-radius: 4px;
  background: var(--raised); font-weight: 600; text-align: center; text-decoration: none;
}
footer {
  display: flex; flex-wrap: wrap; align-items: center; gap: 0 12px; margin-top: 32px;
  border-top: 1px solid var(--hairline); color: var(--faded); font-size: 0.8125rem;
}
footer span { flex: auto; }
footer a { padding: 12px 0; }

.row { display: block; margin: 0; padding: 12px 0; border-top: 1px solid var(--hairline); }
a.row { font-weight: 600; text-decoration: none; }
a.row:hover { text-decoration: underline; }
.row small { display: block; font-weight: 400; }
code { font-size: 0.8125rem; -webkit-user-select: all; user-select: all; }

.choices fieldset { min-width: 0; margin: 20px 0 0; padding: 16px 0 0; border: 0; border-top: 1px solid var(--hairline); }
.choices legend { float: left; width: 100%; padding: 0 0 10px; font: 600 1.2rem/1.3 Literata, Georgia, serif; }
.choices legend + * { clear: both; }
.choices fieldset small { display: block; font: 0.875rem/1.5 system-ui, sans-serif; }
.choices label { display: flex; align-items: center; gap: 10px; min-height: 48px; padding: 4px 0; font-weight: 400; cursor: pointer; }
.choices input { flex: none; width: 22px; height: 22px; min-height: 0; margin: 0; accent-color: var(--accent); }
.choices .channels { display: flex; flex-wrap: wrap; gap: 8px; }
.choices .channels label { flex: 1 0 auto; padding: 0 10px; border: 1px solid var(--hairline); border-radius: 4px; background: var(--raised); }
.choices .leave { width: fit-content; margin-bottom: -12px; padding-left: 11px; color: var(--faded); font-size: 0.9375rem; }
.choices .channels:has(+ .leave :checked) { text-decoration: line-through; }
.choices .save { position: sticky; bottom: 0; margin-top: 12px; padding: 12px 0; background: var(--paper); }
.choices button { width: 100%; }

.language {
  position: absolute; top: -24px; right: -8px; min-height: 0; padding: 10px 8px;
  background: none; color: var(--accent); font-weight: 600; text-decoration: underline;
}
.for-enter { position: absolute; min-height: 0; padding: 0; }
.join fieldset { min-width: 0; margin: 0 0 12px; padding: 0; border: 0; }
.join legend { padding: 0; font-weight: 600; }
.join summary { padding: 10px 0; color: var(--accent); cursor: pointer; }
.join button, .join .button { width: 100%; margin-bottom: 12px; text-align: center; }
.join .quiet { border: 1px solid var(--faded); background: none; color: inherit; }
.join [aria-invalid] { border: 2px solid var(--danger); }
.join .choice { display: flex; align-items: center; gap: 12px; min-height: 44px; font-weight: 400; }
.join .choice input { flex: none; width: 24px; min-height: 24px; margin: 0; accent-color: var(--accent); }
.join .side-by-side .choice { display: inline-flex; margin-right: 32px; }
.join strong { display: inline-block; }
.by-phone > input { margin-bottom: 8px; }
.by-phone p { margin-top: 4px; line-height: 1.2; }
form:has([value=email]:checked) .by-phone, form:has([value=phone]:checked) .by-email { display: none; }

.day h3 { margin: 0; }
.day h3::first-letter { text-transform: uppercase; }
.day small { display: block; }
dl { display: grid; grid-template-columns: minmax(6em, auto) 1fr; gap: 8px; margin: 12px 0 4px; }
dt { font-weight: 600; font-variant-numeric: tabular-nums; }
dd { margin: 0; }
dd p { margin: 0; color: var(--faded); font-size: 0.875rem; }
s { color: var(--faded); }
.warning { color: var(--danger); font-weight: 600; }

figure { margin: 20px -20px; }
img { display: block; max-width: 100%; height: auto; max-height: 36rem; margin: 0 auto; object-fit: contain; }
.photo { display: block; text-decoration: none; }
.whole-page { display: block; margin-bottom: 20px; column-span: all; font-family: system-ui, sans-serif; }
.whole-page figure { margin-bottom: 8px; }
.whole-page img { max-height: none; }
.whole-page small { color: inherit; }
.thumbnails { display: grid; grid-template-columns: repeat(4, 1fr); gap: 12px; align-items: start; }
.thumbnails img { border: 1px solid var(--hairline); }
figcaption {
  padding: 8px 20px 0; color: var(--faded); font: 0.8125rem/1.4 system-ui, sans-serif;
  text-align: center;
}
.ornament { display: flex; justify-content: center; align-items: center; gap: 12px; margin: 20px 0; }
.ornament::before, .ornament::after { content: ''; width: 56px; border-top: 1px solid var(--edge); }
.ornament svg { stroke: var(--accent); stroke-width: 2; }
.edition { font-family: Literata, Georgia, serif; }
.edition h2 { margin: 1.4em 0 0.4em; color: var(--accent); font-size: 1.35em; }
.edition h2 + h2 { margin-top: 0; color: inherit; font-size: 1.1em; }
.edition h3 { margin: 1.2em 0 0.4em; font-size: 1.1em; }
.edition .notice { margin: 1em 0; border-left: 4px solid var(--edge); }
.edition .notice > * { margin: 0.4em 0; }
table { width: 100%; margin: 0.5em 0 1em; border-collapse: collapse; font-size: 0.94em; }
th, td { padding: 0.5em 0; border-top: 1px solid var(--hairline); vertical-align: top; }
th { width: 38%; padding-right: 12px; text-align: left; }
.figures th { width: auto; }
.figures td { text-align: right; white-space: pre; }
.stacked th { display: block; width: auto; padding: 0.5em 0 0; }
.stacked td { display: block; padding-top: 0; border: 0; }

@page { margin: 16mm; @bottom-center { content: counter(page); font: 9pt Georgia, serif; } }
@media print {
  html { --paper: white; --raised: white; --ink: black; font-size: 10pt; }
  main { max-width: none; padding: 0 1px; }
  .screen-only, header::before, header::after { display: none; }
  header { padding: 0; }
  a { color: inherit; text-decoration: none; }
  figure { margin: 1em 0; }
  img { max-height: 80mm; }
  .whole-page img { max-height: 235mm; }
  .edition { columns: 2; column-gap: 10mm; column-rule: 1px solid var(--hairline); line-height: 1.4; }
  .edition > :first-child { margin-top: 0; }
  .edition p { margin: 0.5em 0; }
  h2, h3 { break-after: avoid; }
  h2, h3, figure, tr, .notice, .day, .row, .colophon { break-inside: avoid; }
  .colophon { break-before: avoid; }
}
`;

/** Always light, since a parish's site seldom follows its reader into dark mode. Days fill its width. */
export const embeddedStylesheet = `
${stylesheet}
${rulesFor(light)}
:root { color-scheme: light; --paper: white; }
body { font-size: 1rem; }
main { max-width: none; padding: 12px; }
section {
  display: grid; grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
  column-gap: 32px; margin: 0 0 32px;
}
section > :not(article) { grid-column: 1 / -1; }
`;
