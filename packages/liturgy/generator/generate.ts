import { writeFile } from 'node:fs/promises';
import { calendarJson, calendarJsonUrl } from './calendar-json';

await writeFile(calendarJsonUrl, await calendarJson());
