export { examinationForAdults } from './adults';
export { examinationForChildren } from './children';
