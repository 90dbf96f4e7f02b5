export { alphabetically, sortKeyOf } from './alphabet';
export { readPrayerLine, withoutMarks, type PrayerLine } from './responses';
export { mysteriesOn } from './rosary';
export { indexPrayers, searchPrayers } from './search';
export {
  bundledArtworkIds,
  isTraditionalPrayer,
  traditionalOccasions,
  traditionalPrayers,
  traditionalWording,
} from './traditional-prayers';
