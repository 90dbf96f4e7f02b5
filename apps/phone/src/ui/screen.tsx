import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList, RefreshControl, View, type FlatListProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './offline-banner';
import { space, useTheme } from './theme';

interface ScreenProps {
  title: string;
  /** Controls at the end of the native header. */
  actions?: ReactNode;
  /** Whether the screen draws a reply that is kept on the phone. Only then can it have the banner. */
  hasSavedContent?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** A page that scrolls, and keeps the field being typed in above the keyboard. */
export function Screen({
  title,
  actions,
  hasSavedContent,
  onRefresh,
  children,
}: ScreenProps & { children: ReactNode }) {
  const scrolling = useScrolling(onRefresh);

  return (
    <Frame title={title} actions={actions} hasSavedContent={hasSavedContent}>
      <KeyboardAwareScrollView bottomOffset={space.xl} {...scrolling}>
        <View style={{ gap: space.l }}>{children}</View>
      </KeyboardAwareScrollView>
    </Frame>
  );
}

const rowsOnTallestScreen = 20;

/**
 * A page whose body is a list of any length. It is not a FlashList, which can crash when its data
 * shrinks (https://github.com/Shopify/flash-list/issues/2291).
 */
export function ListScreen<Item>({
  title,
  actions,
  hasSavedContent,
  onRefresh,
  ...list
}: ScreenProps & Omit<FlatListProps<Item>, 'onRefresh'>) {
  const scrolling = useScrolling(onRefresh);

  return (
    <Frame title={title} actions={actions} hasSavedContent={hasSavedContent}>
      <FlatList
        keyboardDismissMode="on-drag"
        // Otherwise the last rows under a search field would stay behind the keyboard.
        renderScrollComponent={(props) => (
          <KeyboardAwareScrollView bottomOffset={space.xl} {...props} />
        )}
        initialNumToRender={rowsOnTallestScreen}
        {...scrolling}
        {...list}
      />
    </Frame>
  );
}

/** The header and the offline banner, over a body that does its own scrolling. */
export function Frame({
  title,
  actions,
  hasSavedContent,
  children,
}: ScreenProps & { children: ReactNode }) {
  const headerRight = () => <View style={{ flexDirection: 'row' }}>{actions}</View>;
  // A phone on its side has its notch, or its buttons, beside the page.
  const { left, right } = useSafeAreaInsets();

  return (
    <View style={{ flex: 1, paddingLeft: left, paddingRight: right }}>
      <Stack.Screen options={{ title, headerRight: actions ? headerRight : undefined }} />
      {hasSavedContent && <OfflineBanner />}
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
