import type { User } from '@parish/contract';
import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';

/** Undefined for a guest. It is read from the phone, so there is no loading state. */
export function useUser(): User | undefined {
  return useStore(useServices().session.store, (state) => state.user ?? undefined);
}
