// SVG shapes in the current colour. Each is centred on 0,0 and fits a circle of radius 170.

export function turned(count: number, shape: string): string {
  return Array.from({ length: count }, (_, index) => {
    return `<g transform="rotate(${(360 / count) * index})">${shape}</g>`;
  }).join('');
}

function candle(x: number, top: number): string {
  return `<rect x="${x - 15}" y="${top}" width="30" height="${90 - top}" rx="4"/>
    <path d="M${x} ${top - 10} c-24 -8 -14 -34 0 -56 c14 22 24 48 0 56z"/>`;
}

function cross(x: number, top: number, height: number): string {
  const arm = height * 0.3;

  return `<path d="M${x} ${top} v${height} M${x - arm} ${top + arm} h${arm * 2}"
    stroke="currentColor" stroke-width="${height / 11}"/>`;
}

export const emblems = {
  candles: `${candle(-81, -20)}${candle(-27, -60)}${candle(27, -60)}${candle(81, -20)}
    <rect x="-116" y="98" width="232" height="14" rx="7"/>`,

  star: `${turned(4, '<path d="M0 -165 L22 -22 L0 0 L-22 -22z"/>')}
    <g transform="rotate(45)">${turned(4, '<path d="M0 -105 L18 0 L-18 0z"/>')}</g>`,

  cross: cross(0, -140, 285),

  calvary: `${cross(0, -145, 225)}${cross(-92, -15, 120)}${cross(92, -15, 120)}
    <path d="M-128 112 Q0 35 128 112 Q0 85 -128 112z"/>`,

  sun: `<circle r="62"/>${turned(12, '<path d="M0 -165 L13 -78 L-13 -78z"/>')}
    <g transform="rotate(15)">${turned(12, '<path d="M0 -135 L5 -96 L-5 -96z"/>')}</g>`,

  chalice: `<circle cy="-102" r="44"/>
    <path d="M-78 -45 h156 c0 60 -34 88 -67 96 v42 c4 22 30 32 54 42 h-130 c24 -10 50 -20 54 -42
      v-42 c-33 -8 -67 -36 -67 -96z"/><ellipse cy="72" rx="22" ry="11"/>`,
};
