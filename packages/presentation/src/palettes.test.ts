import { describe, expect, test } from 'vitest';
import { dark, light, parishPalette } from './palettes';

// The ratios and the formula are those of WCAG 2, level AA.
const leastForText = 4.5;
const leastForMarks = 3;

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);

  return (lighter + 0.05) / (darker + 0.05);
}

function pairsBelow(least, inks, grounds) {
  return inks
    .flatMap((ink) => grounds.map((ground) => ({ ink, ground, ratio: contrast(ink, ground) })))
    .filter(({ ratio }) => ratio < least);
}

test('black on white measures 21, as WCAG says', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries({ light, dark }))('in the %s theme', (_name, palette) => {
  const { paper, raised, ink, faded, danger, hairline, outline } = palette;
  const accents = Object.values(palette.liturgical).map((vestment) => vestment.ink);

  test('every tone of text is readable on the page and in a box', () => {
    expect(pairsBelow(leastForText, [ink, faded, danger, ...accents], [paper, raised])).toEqual([]);
  });

  test('the label of a filled button is readable', () => {
    expect(pairsBelow(leastForText, [paper], [faded, danger, ...accents])).toEqual([]);
  });

  test('the offline banner is readable', () => {
    expect(pairsBelow(leastForText, [ink], [hairline])).toEqual([]);
  });

  test.each(Object.entries(palette.liturgical))(
    'text is readable on a %s day’s tint',
    (_colour, vestment) => {
      expect(pairsBelow(leastForText, [ink, faded, vestment.ink], [vestment.tint])).toEqual([]);
    },
  );

  test('the outline of a field and the marks of the categories can be seen', () => {
    const marks = [outline, ...Object.values(palette.category)];

    expect(pairsBelow(leastForMarks, marks, [paper, raised])).toEqual([]);
  });
});

describe.each(Object.entries(parishPalette))('a parish’s %s', (_name, { cloth, inkOnDark }) => {
  test('is readable on light paper, and under words of that colour', () => {
    expect(pairsBelow(leastForText, [cloth], [light.paper, light.raised])).toEqual([]);
  });

  test('is readable on dark paper, and under words of that colour', () => {
    expect(pairsBelow(leastForText, [inkOnDark], [dark.paper, dark.raised])).toEqual([]);
  });
});
