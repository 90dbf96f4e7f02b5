export { mysterySetOn } from '../rosary';
export { mysterySets, type MysterySet } from './mysteries';
export { devotions, orderOf, type Bead, type Devotion, type Order, type Part } from './orders';
export { stepsOf, stepsOfPart, type Step } from './steps';
