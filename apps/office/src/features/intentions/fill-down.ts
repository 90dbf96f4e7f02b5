import type { Occurrence } from '@parish/contract';
import { confirm } from '../../ui/confirm';
import type { Cells } from './use-cells';

/**
 * Gives a pasted column to these Masses, a line each. A blank line leaves its Mass as it is. Resolves
 * to the lines that had no Mass, or to undefined if the user calls it off.
 */
export async function fillDown(lines: string[], masses: Occurrence[], cells: Cells) {
  const filled = masses
    .map((mass, index) => ({ mass, text: lines[index]?.trim() ?? '' }))
    .filter(({ mass, text }) => text !== '' && text !== cells.textOf(mass));
  const replaced = filled.map(({ mass }) => cells.textOf(mass)).filter(Boolean);

  if (replaced.length > 0) {
    const agreed = await confirm({
      title: replaced.length === 1 ? 'Replace this intention?' : 'Replace these intentions?',
      message: replaced.join('\n'),
      confirmLabel: 'Replace',
    });
    if (!agreed) return undefined;
  }

  for (const { mass, text } of filled) {
    cells.type(mass, text);
    cells.save(mass);
  }

  return lines.slice(masses.length);
}
