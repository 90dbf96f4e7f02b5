import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { HeaderButton } from '../../../ui/header-button';
import { Text } from '../../../ui/text';
import { space, useTheme } from '../../../ui/theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the editor while it is mounted, so that the editor keeps its place. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const reducesMotion = useReducedMotion();

  return (
    <Modal
      animationType={reducesMotion ? 'fade' : 'slide'}
      presentationStyle="pageSheet"
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView style={{ flex: 1, backgroundColor: theme.paper }}>
          <View style={[styles.header, { borderColor: theme.hairline }]}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <HeaderButton label={t('common.done')} onPress={onClose} />
          </View>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderBottomWidth: 1,
    padding: space.s,
    paddingLeft: space.l,
  },
});
