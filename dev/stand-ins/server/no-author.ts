import type { Author } from '@parish/server/features/parishes/activity/record-activity';

/** The author of sample data and of what a test sets up. */
export const noAuthor: Author = { userId: null };
