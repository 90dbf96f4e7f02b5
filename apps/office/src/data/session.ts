import { create } from 'zustand';
import { queryClient } from './query-client';

const tokenKey = 'parish-office.token';

export const useSession = create(() => ({ token: localStorage.getItem(tokenKey) }));

export function beginSession(token: string): void {
  localStorage.setItem(tokenKey, token);
  adoptSavedToken();
}

export function forgetSession(): void {
  localStorage.removeItem(tokenKey);
  adoptSavedToken();
}

function adoptSavedToken(): void {
  const token = localStorage.getItem(tokenKey);
  if (token === useSession.getState().token) return;

  // The next person at this computer must see nothing of the last.
  queryClient.clear();
  useSession.setState({ token });
}

// Signing in or out in one tab does so in the others.
window.addEventListener('storage', adoptSavedToken);
