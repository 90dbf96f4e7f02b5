import type { Parish } from '@parish/contract';
import { addressOf, dialUrl, dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space, touchTarget, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenDirections, useOpenLink } from './use-ways-to-ask';

// Any narrower, and "Directions" would break in a quarter of the row.
const leastWidthForFour = 360;

/** Directions, and those of Call, Give and Watch that the parish has. */
export function ParishActions({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const actions = useActions(parish);
  const { width, fontScale } = useWindowDimensions();
  const fitsFour = width / fontScale >= leastWidthForFour;

  return (
    <View style={styles.actions}>
      {actions.map(({ name, icon, onPress }) => (
        <Touchable
          key={name}
          aria-label={dotted(t(`parishes.${name}`), parish.name)}
          onPress={onPress}
          style={[styles.action, { backgroundColor: theme.tint, flexBasis: fitsFour ? 0 : 'auto' }]}
        >
          <Icon name={icon} />
          <Text variant="label" tone="accent" style={styles.label}>
            {t(`parishes.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface Action {
  name: 'directions' | 'call' | 'give' | 'watch';
  icon: IconName;
  onPress: () => void;
}

function useActions(parish: Parish): Action[] {
  const open = useOpenLink();
  const openDirections = useOpenDirections();
  const { phone, givingUrl, livestreamUrl } = parish;

  const actions: Action[] = [
    { name: 'directions', icon: 'navigate', onPress: () => openDirections(addressOf(parish)) },
  ];

  if (phone) actions.push({ name: 'call', icon: 'call', onPress: () => open(dialUrl(phone)) });
  if (givingUrl) actions.push({ name: 'give', icon: 'heart', onPress: () => open(givingUrl) });
  if (livestreamUrl) {
    actions.push({ name: 'watch', icon: 'play-circle', onPress: () => open(livestreamUrl) });
  }

  return actions;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    minWidth: touchTarget,
    paddingVertical: space.s,
    borderRadius: radius,
  },
  label: { textAlign: 'center' },
});
