import { register } from 'tsx/esm/api';

const loader = register({ namespace: 'server' });

/** Loads server code as Node would, untouched by the phone's Babel preset, mocks and globals. */
export const importInNode = (path) => loader.import(path, import.meta.url);
