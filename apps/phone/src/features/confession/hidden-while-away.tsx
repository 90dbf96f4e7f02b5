import { useEffect, useState, type ReactNode } from 'react';
import { AppState, View } from 'react-native';

/** Goes blank when the app leaves the front, since the system saves a picture for its app switcher. */
export function HiddenWhileAway({ children }: { children: ReactNode }) {
  const [isAway, setIsAway] = useState(false);

  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => setIsAway(state !== 'active'));

    return () => appState.remove();
  }, []);

  return (
    <View collapsable={false} style={{ flex: 1, opacity: isAway ? 0 : 1 }}>
      {children}
    </View>
  );
}
