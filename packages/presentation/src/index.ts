export * from './dial-url';
export * from './message-previews';
export * from './name-with-city';
export * from './recurrence-words';
export * from './schedule-rows';
export * from './street-address';
