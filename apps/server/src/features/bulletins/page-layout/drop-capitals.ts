import { englishWordsAmong } from './english-words';
import { usualSize } from './items';
import type { Run } from './page';

const smallestDropCapital = 1.8;
const mostDropCapitals = 12;
const capitalLetter = /^[“"¡¿]?\p{Lu}$/u;

/** Sets each drop capital like the first of the lines beside it. */
export function withPlainCapitals(runs: Run[]): Run[] {
  const smallest = smallestDropCapital * usualSize(runs);
  const capitals = runs.filter(({ text, size }) => size >= smallest && capitalLetter.test(text));
  if (capitals.length > mostDropCapitals) return runs;

  return runs.map((run) => {
    const first = capitals.includes(run) ? firstRunBeside(run, runs) : undefined;
    if (!first) return run;

    const text = isWholeWord(run.text, first.text) ? `${run.text} ` : run.text;
    return { ...first, text, left: run.left, right: first.left };
  });
}

function firstRunBeside(capital: Run, runs: Run[]): Run | undefined {
  const beside = runs.filter(
    (run) =>
      capital.size >= smallestDropCapital * run.size &&
      Math.abs(run.left - capital.right) < run.size &&
      run.left > capital.left &&
      run.top > capital.top - run.size / 2 &&
      run.top < capital.bottom,
  );

  return beside.sort((a, b) => a.top - b.top)[0];
}

/** "A" is a word before "parish", and none before "dvent". */
function isWholeWord(capital: string, following: string): boolean {
  if (!/^[AIO]$/.test(capital)) return false;

  const [next = ''] = following.toLowerCase().split(/\P{L}/u);
  const joined = capital.toLowerCase() + next;
  const english = englishWordsAmong([next, joined]);

  return english.has(next) && !english.has(joined);
}
