import { randomUUID } from 'node:crypto';
import { pageChoiceOf, pageChoices } from '@parish/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSameEdition } from './edition-draft';
import { canShowAsText, showPageAs } from './page-choice';

/** "2a" is a paragraph of page 2. Any other text is one that staff added. */
function draftWith(...texts) {
  return {
    title: '',
    blocks: texts.map((text) => ({
      type: 'paragraph',
      key: text,
      text,
      page: parseInt(text) || undefined,
    })),
    pages: [1, 2, 3].map((number) => ({
      number,
      imageUrl: `picture ${number}`,
      shownAs: 'text',
      setAside: [],
    })),
  };
}

function choose(draft, number, ...choices) {
  let chosen = draft;
  for (const choice of choices) {
    chosen = { ...chosen, ...showPageAs(chosen, number, choice, randomUUID) };
  }

  return chosen;
}

const shown = ({ blocks }) => blocks.map(({ text, imageUrl }) => imageUrl ?? text);

test('a page’s picture takes the place of its text', () => {
  const draft = choose(draftWith('1a', '2a', '2b', '3a'), 2, 'picture');

  expect(shown(draft)).toEqual(['1a', 'picture 2', '3a']);
});

test('a page’s picture is described by the page’s words', () => {
  const draft = choose(draftWith('1 fish', '1 fry'), 1, 'picture');

  expect(draft.blocks[0].description).toBe('1 fish 1 fry');
});

test('a page that was left out comes back in its place', () => {
  const draft = choose(draftWith('1a', '2a', '2b', '3a'), 2, 'leftOut', 'text');

  expect(shown(draft)).toEqual(['1a', '2a', '2b', '3a']);
});

test('a correction to a page’s text outlasts a switch to its picture', () => {
  const draft = draftWith('1a');
  draft.blocks[0].text = 'Corrected';

  expect(shown(choose(draft, 1, 'picture', 'text'))).toEqual(['Corrected']);
});

test('a description that staff wrote outlasts a switch to text', () => {
  const draft = choose(draftWith('1a'), 1, 'picture');
  draft.blocks[0].description = 'Our sponsors';

  expect(choose(draft, 1, 'text', 'picture').blocks[0].description).toBe('Our sponsors');
});

test('a block that staff added stays when the page around it is left out', () => {
  expect(shown(choose(draftWith('1a', 'Added', '1b'), 1, 'leftOut'))).toEqual(['Added']);
});

test('a notice that was moved to the top does not take its page there', () => {
  const draft = choose(draftWith('3c', '1a', '2a', '3a', '3b'), 3, 'picture');

  expect(shown(draft)).toEqual(['1a', '2a', 'picture 3']);
});

test('a page whose picture was removed counts as left out', () => {
  const { pages } = choose(draftWith('1a'), 1, 'picture');

  expect(pageChoiceOf(pages[0], [])).toBe('leftOut');
});

test('a page that has only its picture cannot be shown as text', () => {
  const { pages, blocks } = choose(draftWith(), 1, 'picture');

  expect(canShowAsText(pages[0], blocks)).toBe(false);
});

test('after any choices, going back to text leaves nothing to save', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(1, 2, 3), fc.constantFrom(...pageChoices)));
  const original = draftWith('1a', '1b', '2a', '3a', '3b', '3c');

  const property = fc.property(steps, (choices) => {
    let draft = original;
    for (const [number, choice] of choices) draft = choose(draft, number, choice);
    for (const number of [3, 1, 2]) draft = choose(draft, number, 'text');

    expect(isSameEdition(draft, original)).toBe(true);
  });

  fc.assert(property, { seed: 1 });
});
