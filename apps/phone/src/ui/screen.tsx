import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './offline-banner';
import { space, useTheme } from './theme';

interface ScreenProps {
  title: string;
  /** Controls at the end of the native header. */
  actions?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A page that scrolls, and keeps the field being typed in above the keyboard. */
export function Screen({
  title,
  actions,
  onRefresh,
  children,
}: ScreenProps & { children: ReactNode }) {
  const scrolling = useScrolling(onRefresh);

  return (
    <Frame title={title} actions={actions}>
      <KeyboardAwareScrollView bottomOffset={space.xl} {...scrolling}>
        <View style={{ gap: space.l }}>{children}</View>
      </KeyboardAwareScrollView>
    </Frame>
  );
}

/** A page whose body is a list of any length. */
export function ListScreen<Item>({
  title,
  actions,
  onRefresh,
  ...list
}: ScreenProps & Omit<FlashListProps<Item>, 'onRefresh'>) {
  const scrolling = useScrolling(onRefresh);

  return (
    <Frame title={title} actions={actions}>
      <FlashList
        keyboardDismissMode="on-drag"
        // New rows at the top should come into view, not be scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        {...scrolling}
        {...list}
      />
    </Frame>
  );
}

function Frame({ title, actions, children }: ScreenProps & { children: ReactNode }) {
  const headerRight = () => <View style={{ flexDirection: 'row' }}>{actions}</View>;

  return (
    <View style={{ flex: 1 }}>
      <Stack.Screen options={{ title, headerRight: actions ? headerRight : undefined }} />
      <OfflineBanner />
      {children}
    </View>
  );
}

function useScrolling(onRefresh: ScreenProps['onRefresh']) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: { padding: space.l, paddingBottom: space.xl + insets.bottom },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={theme.accent}
        colors={[theme.accent]}
        progressBackgroundColor={theme.raised}
      />
    ),
  };
}
