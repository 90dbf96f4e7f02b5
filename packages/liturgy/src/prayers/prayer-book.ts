import type { BookPrayer } from './book-prayer';
import { adoration } from './book/adoration';
import { angelsAndSaints } from './book/angels-and-saints';
import { chaplet } from './book/chaplet';
import { churchAndWorld } from './book/church-and-world';
import { communion } from './book/communion';
import { essentials } from './book/essentials';
import { holySpirit } from './book/holy-spirit';
import { homeAndWork } from './book/home-and-work';
import { inNeed } from './book/in-need';
import { marianHymns } from './book/marian-hymns';
import { morningAndNight } from './book/morning-and-night';
import { ourLady } from './book/our-lady';
import { ourLord } from './book/our-lord';
import { penance } from './book/penance';
import { praise } from './book/praise';
import { psalmsAndCanticles } from './book/psalms-and-canticles';
import { seasons } from './book/seasons';
import { sicknessAndDeath } from './book/sickness-and-death';
import { titlesOfOurLady } from './book/titles-of-our-lady';
import { litanyOfTheHolyName } from './litanies/holy-name';
import { litanyOfLoreto } from './litanies/loreto';
import { litanyOfTheSacredHeart } from './litanies/sacred-heart';
import { litanyOfSaintJoseph } from './litanies/saint-joseph';
import { litanyOfTheSaints } from './litanies/saints';

/** Written down by a model, which translated where it knew no traditional wording. */
export const prayerBook: BookPrayer[] = [
  ...adoration,
  ...angelsAndSaints,
  ...chaplet,
  ...churchAndWorld,
  ...communion,
  ...essentials,
  ...holySpirit,
  ...homeAndWork,
  ...inNeed,
  ...marianHymns,
  ...morningAndNight,
  ...ourLady,
  ...ourLord,
  ...penance,
  ...praise,
  ...psalmsAndCanticles,
  ...seasons,
  ...sicknessAndDeath,
  ...titlesOfOurLady,
  litanyOfTheHolyName,
  litanyOfLoreto,
  litanyOfTheSacredHeart,
  litanyOfSaintJoseph,
  litanyOfTheSaints,
];
