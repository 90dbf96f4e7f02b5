import { Channels } from '@parish/contract';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { availableChannels } from './available-channels';

export function channelRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/channels',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Which ways of sending the operator has set up',
        response: { 200: Channels },
      },
    },
    () => availableChannels(context),
  );
}
