import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';
import type { Preferences } from './preferences-store';

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const { preferences } = useServices();
  const value = useStore(preferences, (state) => state[name]);

  return [value, (next: Preferences[Name]) => preferences.setState({ [name]: next })] as const;
}
