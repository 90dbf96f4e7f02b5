import type { NewClaim } from '@parish/contract';
import type { Context } from '@parish/server/context';
import { claimParish } from '@parish/server/features/directory/claims/own-claims';
import { reportTimes } from '@parish/server/features/schedule/time-reports/waiting-reports';
import { accountBuilders } from './accounts';

export const secretary: NewClaim = {
  name: 'Rosa Vega',
  position: 'Secretary',
  phone: '217-555-0142',
};

export function claimBuilders(context: Context, baseUrl: string) {
  const accounts = accountBuilders(context, baseUrl);

  return {
    /** Still waiting. */
    claim: async (parish: { id: string }, claimant?: { id: string }) => {
      const { id: userId } = claimant ?? (await accounts.user());

      return claimParish(context, { userId, role: null }, parish.id, secretary);
    },

    timeReport: (parish: { id: string }, text = 'The 8:00 Mass is now at 8:30.') =>
      reportTimes(context, parish.id, { text }),
  };
}
