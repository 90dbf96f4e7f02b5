// The entry of a process that reads people's files for the server.
import { serveReaders } from './files/serve-readers';
import { readers } from './readers';

serveReaders(readers);
