import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useSelectedParish } from './use-favorites';

export function ParishSwitcher() {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const name = useSelectedParish()?.name ?? t('favorites.all');

  return (
    <Touchable
      aria-label={t('favorites.showing', { name })}
      onPress={() => router.push('/switch-parish')}
      style={[styles.chip, { backgroundColor: theme.raised, borderColor: theme.hairline }]}
    >
      <Text variant="strong">{name}</Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderWidth: 1,
    borderRadius: radius,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
