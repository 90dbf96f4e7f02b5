import type { Group } from '@parish/contract';
import { createStore } from 'zustand';

/** What a guest has asked for that needs an account. It is done at sign-in, by code or by link. */
export interface GuestWishes {
  name: string;
  groupToJoin: Group | null;
}

export const noWishes: GuestWishes = { name: '', groupToJoin: null };

export function createGuestWishes() {
  return createStore(() => noWishes);
}
