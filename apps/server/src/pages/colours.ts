import { dark, light } from '@parish/presentation/palettes';

/** A page's accent is red, unless its root has the class of a liturgical colour. */
export const colours = `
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
