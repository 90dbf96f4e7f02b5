import { turned } from './emblems';

export interface Glass {
  wall: string;
  deep: string;
  bright: string;
  accent: string;
  /** The tracery and the emblem. */
  gilt: string;
}

/** An SVG of a rose window with an emblem at its heart. */
export function roseWindow({ wall, deep, bright, accent, gilt }: Glass, emblem: string): string {
  const petal = `
    <path d="M-34 -228 L-66 -370 Q-66 -440 0 -478 Q66 -440 66 -370 L34 -228z" fill="url(#glass)"/>
    <path d="M0 -230 V-345 M-62 -352 Q-32 -400 0 -345 Q32 -400 62 -352" fill="none" stroke-width="3"/>
    <circle cy="-416" r="24" fill="${accent}" stroke-width="3"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="1920" height="1440" viewBox="-880 -660 1760 1320">
    <defs>
      <radialGradient id="light" r="0.7">
        <stop offset="0.3" stop-color="${deep}"/><stop offset="1" stop-color="${wall}"/>
      </radialGradient>
      <linearGradient id="glass" x2="0" y2="1">
        <stop stop-color="${deep}"/><stop offset="1" stop-color="${bright}"/>
      </linearGradient>
      <pattern id="lattice" width="80" height="120" patternUnits="userSpaceOnUse">
        <path d="M0 60 L40 0 L80 60 L40 120z" fill="none" stroke="${gilt}" opacity="0.16"/>
        <circle cx="40" cy="60" r="3" fill="${gilt}" opacity="0.3"/>
      </pattern>
    </defs>
    <rect x="-880" y="-660" width="1760" height="1320" fill="url(#light)"/>
    <rect x="-880" y="-660" width="1760" height="1320" fill="url(#lattice)"/>
    <g stroke="${gilt}" stroke-width="5">
      <circle r="540" fill="${wall}"/>
      <circle r="500" fill="none"/>
      ${turned(64, `<circle cy="-520" r="6" fill="${gilt}" stroke="none"/>`)}
      ${turned(16, petal)}
      <g transform="rotate(11.25)">
        ${turned(16, `<circle cy="-464" r="19" fill="${bright}" stroke-width="3"/>`)}
      </g>
      <circle r="218" fill="${accent}"/>
      <circle r="198" fill="${wall}"/>
    </g>
    <g color="${gilt}" fill="currentColor">${emblem}</g>
  </svg>`;
}
