import { createStore } from 'zustand';

const tokenKey = 'parish-office.token';

export function createSession({ onChange }: { onChange: () => void }) {
  const store = createStore(() => ({ token: localStorage.getItem(tokenKey) }));

  function begin(token: string): void {
    localStorage.setItem(tokenKey, token);
    adoptSavedToken();
  }

  function forget(): void {
    localStorage.removeItem(tokenKey);
    adoptSavedToken();
  }

  function adoptSavedToken(): void {
    const token = localStorage.getItem(tokenKey);
    if (token === store.getState().token) return;

    onChange();
    store.setState({ token });
  }

  // Signing in or out in one tab does so in the others.
  window.addEventListener('storage', adoptSavedToken);

  return { store, begin, forget };
}
