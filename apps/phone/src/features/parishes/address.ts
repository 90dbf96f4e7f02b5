export { addressOf, placeOf } from '@parish/contract';
