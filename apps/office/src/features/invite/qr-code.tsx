import { encode } from 'uqr';

/** It has half of the white margin that the standard asks for, so leave space around it. */
export function QrCode({ text, className }: { text: string; className: string | undefined }) {
  // Level M still reads when a card is creased or smudged.
  const { data, size } = encode(text, { ecc: 'M', border: 2 });

  // One path, since separate squares print with hairlines between them.
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );

  return (
    <svg viewBox={`0 0 ${size} ${size}`} className={className}>
      <path d={squares.join('')} />
    </svg>
  );
}
