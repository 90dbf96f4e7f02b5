export { alphabetically, searchPrayers, sortKeyOf } from './alphabet';
export { mysteriesOn } from './rosary';
export { isTraditionalPrayer, traditionalPrayers } from './traditional-prayers';
