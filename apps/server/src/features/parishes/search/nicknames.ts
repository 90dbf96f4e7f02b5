import { townKeyOf } from '../../../text/search-words';

interface City {
  name: string;
  region: string;
  /** How its ZIPs begin, where its addresses name a borough or a neighbourhood instead. */
  zips?: string[];
}

const queensZips = ['11004', '11005', '111', '113', '114', '116'];
const otherBoroughsZips = ['100', '101', '102', '103', '104', '112'];

const cities: Record<string, City> = {
  abq: { name: 'Albuquerque', region: 'NM' },
  atl: { name: 'Atlanta', region: 'GA' },
  atx: { name: 'Austin', region: 'TX' },
  cincy: { name: 'Cincinnati', region: 'OH' },
  dc: { name: 'Washington', region: 'DC' },
  dfw: { name: 'Dallas', region: 'TX', zips: ['750', '751', '752', '760', '761'] },
  htx: { name: 'Houston', region: 'TX' },
  indy: { name: 'Indianapolis', region: 'IN' },
  jax: { name: 'Jacksonville', region: 'FL' },
  kc: { name: 'Kansas City', region: 'MO', zips: ['661'] },
  kcmo: { name: 'Kansas City', region: 'MO' },
  la: { name: 'Los Angeles', region: 'CA', zips: ['90', '913', '914', '916'] },
  mke: { name: 'Milwaukee', region: 'WI' },
  mpls: { name: 'Minneapolis', region: 'MN' },
  nola: { name: 'New Orleans', region: 'LA' },
  nyc: { name: 'New York', region: 'NY', zips: [...queensZips, ...otherBoroughsZips] },
  okc: { name: 'Oklahoma City', region: 'OK' },
  pdx: { name: 'Portland', region: 'OR' },
  pgh: { name: 'Pittsburgh', region: 'PA' },
  philly: { name: 'Philadelphia', region: 'PA' },
  phx: { name: 'Phoenix', region: 'AZ' },
  qns: { name: 'Queens', region: 'NY', zips: queensZips },
  satx: { name: 'San Antonio', region: 'TX' },
  sf: { name: 'San Francisco', region: 'CA' },
  slc: { name: 'Salt Lake City', region: 'UT' },
  stl: { name: 'Saint Louis', region: 'MO' },
  vegas: { name: 'Las Vegas', region: 'NV' },
};

const citiesByPlainWord = new Map(
  Object.entries(cities).map(([nickname, city]) => [townKeyOf(nickname), city]),
);

export function cityNicknamed(word: string): City | undefined {
  return citiesByPlainWord.get(word);
}
