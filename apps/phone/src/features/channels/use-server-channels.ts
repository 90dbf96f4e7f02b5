import { Channels } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';

const allOn: Channels = { push: true, email: true, sms: true };

/** The channels that the operator has set up. Until the server has said, all count as on. */
export function useServerChannels(): Channels {
  const { api, device } = useServices();

  const { data } = useQuery(
    savedQuery(device.cache, { queryKey: ['channels'], schema: Channels, fetch: api.getChannels }),
  );

  return data ?? allOn;
}
