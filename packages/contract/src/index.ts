export * from './calendar';
export * from './errors';
export * from './events';
export * from './favorites';
export * from './fields';
export * from './limits';
export * from './parishes';
export * from './readings';
