import { ParishEdit } from '@parish/contract/office';
import type { Context } from '@parish/server/context';
import { storeImage } from '@parish/server/features/library/images/store-image';
import { editParish } from '@parish/server/features/parishes/details/edit-parish';
import { getParish } from '@parish/server/features/parishes/details/get-parish';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import sharp from 'sharp';

const brickAtNoon = {
  sky: '#5B93C7',
  horizon: '#E6EEF0',
  wall: '#A9553C',
  shade: '#8A422F',
  roof: '#3F5F5B',
  glass: '#27384F',
  trees: '#4B7343',
  grass: '#8CA356',
};

const stoneAtDusk: typeof brickAtNoon = {
  sky: '#2C3566',
  horizon: '#F2B27A',
  wall: '#9C9088',
  shade: '#7A706E',
  roof: '#2E2C3D',
  glass: '#FFD27A',
  trees: '#263B3A',
  grass: '#3E5647',
};

/** The people are invented. A parish without `colours` has no photograph, as most have not. */
const faces = [
  {
    name: 'St. Mary of the Prairie',
    colours: brickAtNoon,
    clergy: [
      { name: 'Rev. Martin Halloway', role: 'Pastor' },
      { name: 'Rev. Andrés Quintanar', role: 'Parochial Vicar' },
      { name: 'Deacon Philip Oakhurst', role: 'Permanent Deacon' },
    ],
    officeHours: 'Monday–Thursday 9:00 AM – 4:30 PM\nFriday 9:00 AM – noon',
    sickCallPhone: '(217) 555-0199',
    livestreamUrl: 'https://stmary.example.org/live',
  },
  {
    name: 'St. Brendan the Navigator',
    colours: stoneAtDusk,
    clergy: [{ name: 'Very Rev. Declan Thornbury', role: 'Pastor' }],
    officeHours: 'Tuesday–Friday 10:00 AM – 3:00 PM',
    sickCallPhone: '(217) 555-0198',
  },
  {
    name: 'St. Josephine Bakhita',
    clergy: [{ name: 'Rev. Emeka Adeyori', role: 'Administrator' }],
    officeHours: 'Weekdays 8:30 AM – 4:00 PM',
    livestreamUrl: 'https://bakhita.example.org/live',
  },
];

export async function addSampleFaces(context: Context): Promise<void> {
  for (const { colours, ...face } of faces) {
    const { id } = await context.db
      .selectFrom('parishes')
      .select('id')
      .where('name', '=', face.name)
      .executeTakeFirstOrThrow();

    const photo = colours && (await storeImage(context, id, await drawChurch(colours)));
    const edit = ParishEdit.parse({ ...(await getParish(context, id)), ...face, photo });

    await editParish(context, noAuthor, id, edit);
  }
}

/** Stands in for a photograph. */
function drawChurch(colours: typeof brickAtNoon) {
  const { sky, horizon, wall, shade, roof, glass, trees, grass } = colours;
  const trim = '#EADFC8';
  const arch = (x: number, y: number, radius: number, height: number, fill = glass) =>
    `<path d="M${x - radius} ${y}v-${height}a1 1 0 0 1 ${2 * radius} 0v${height}z"
      fill="${fill}" stroke="${trim}" stroke-width="6"/>`;

  const half = `
    <g fill="${trees}">
      <circle cx="520" cy="740" r="110" opacity=".6"/><circle cx="760" cy="700" r="140" opacity=".6"/>
      <circle cx="390" cy="660" r="100"/><circle cx="330" cy="740" r="80"/><circle cx="450" cy="750" r="70"/>
      <circle cx="660" cy="770" r="60"/>
    </g>
    <path d="M-1 350L140 450V800H-1Z" fill="${shade}"/>
    <path d="M0 345L140 445M0 345V280M0 300H20" stroke="${trim}" stroke-width="9"/>
    <path d="M135 290H275V800H135Z" fill="${wall}"/>
    <path d="M125 290L205 80L285 290Z" fill="${roof}"/>
    <path d="M128 295H282M130 440H280M0 620H280" stroke="${trim}" stroke-width="10"/>
    ${arch(180, 410, 15, 60)} ${arch(230, 410, 15, 60)} ${arch(205, 580, 22, 70)}
    ${arch(205, 800, 30, 80, '#4A2A1C')}`;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1000" viewBox="-800 0 1600 1000">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <rect x="-800" width="1600" height="800" fill="url(#sky)"/>
    ${half} <g transform="scale(-1 1)">${half}</g>
    <circle cy="510" r="68" fill="${glass}" stroke="${trim}" stroke-width="10"/>
    <circle cy="510" r="40" fill="none" stroke="${trim}" stroke-width="50" stroke-dasharray="4 16.94"/>
    <circle cy="510" r="18" fill="${trim}"/>
    ${arch(0, 800, 52, 95, '#4A2A1C')}
    <rect x="-800" y="798" width="1600" height="202" fill="${grass}"/>
    <path d="M-70 798H70L230 1000H-230Z" fill="${trim}" opacity=".8"/>
  </svg>`;

  return sharp(Buffer.from(svg)).png().toBuffer();
}
