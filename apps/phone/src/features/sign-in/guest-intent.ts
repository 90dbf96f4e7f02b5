import type { Group } from '@parish/contract';
import type { Href } from 'expo-router';
import { createStore } from 'zustand';

/** What a guest has asked for that needs an account. It is done at sign-in, by code or by link. */
export interface GuestIntent {
  name: string;
  groupToJoin: Group | null;
  /** The screen to open again after an emailed link, which closes all that were open. */
  returnTo: Href | null;
}

export const noIntent: GuestIntent = { name: '', groupToJoin: null, returnTo: null };

export function createGuestIntent() {
  return createStore(() => noIntent);
}
