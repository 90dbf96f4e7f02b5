import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';

export function usePushPermission() {
  return useStore(useServices().pushPermission.store, ({ isAllowed, wasAsked }) => {
    if (isAllowed) return 'allowed';

    return wasAsked ? 'denied' : 'unasked';
  });
}
