import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space, useIsCramped, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** For a row among choices: shows a tick in place of the chevron. */
  selected?: boolean;
  /** A control of its own at the row's end, in place of the chevron. */
  accessory?: ReactNode;
  onPress: () => void;
}

export function Row({ title, detail, icon, selected, accessory, onPress }: Props) {
  const isCramped = useIsCramped();
  const leadsOn = selected === undefined && accessory === undefined;

  return (
    <Ruled>
      <View style={styles.row}>
        <Touchable aria-selected={selected} onPress={onPress} style={styles.main}>
          {icon && !isCramped && <Icon name={icon} />}
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            {detail !== undefined && (
              <Text variant="caption" tone="faded">
                {detail}
              </Text>
            )}
          </View>
          {selected && <Icon name="checkmark" />}
          {leadsOn && <Icon name="chevron-forward" tone="faded" size={18} />}
        </Touchable>
        {accessory}
      </View>
    </Ruled>
  );
}

/** Draws the hairline that parts one entry of a list from the next. */
export function Ruled({ children }: { children: ReactNode }) {
  const theme = useTheme();

  return <View style={{ borderBottomWidth: 1, borderColor: theme.hairline }}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
});
