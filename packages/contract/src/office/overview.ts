import { z } from 'zod';
import { Instant } from '../replies';
import { DirectoryEntry } from './directory';
import { PageQuery } from './paging';

export const OverviewView = z.object({
  staff: z.enum(['any', 'with', 'without']).default('any'),
  sort: z.enum(['name', 'members', 'bulletin', 'confirmation']).default('name'),
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type OverviewView = z.infer<typeof OverviewView>;

export const OverviewQuery = PageQuery.extend(OverviewView.shape);
export type OverviewQuery = z.infer<typeof OverviewQuery>;

const OverviewEntry = DirectoryEntry.extend({
  members: z.number(),
  lastBulletinAt: Instant.nullable(),
  timesConfirmedAt: Instant.nullable(),
});

export const Overview = z.object({ parishes: z.array(OverviewEntry), total: z.number() });
export type Overview = z.infer<typeof Overview>;
