import type { Occurrence } from '@parish/contract';
import { dotted, titleIn } from '@parish/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Icon, type IconName } from '../../ui/icon';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { cancellationOf } from './cancellation';
import { languageName } from './language-name';
import { UnconfirmedWarning } from './unconfirmed-warning';

interface Props {
  occurrence: Occurrence;
  day?: string;
  time: string;
  parishName?: string;
  icon: IconName;
  onPress: () => void;
  /** Goes under the entry. */
  children?: ReactNode;
}

/** How an occurrence looks in a list, for parishioners and staff alike. */
export function OccurrenceEntry({
  occurrence,
  day,
  time,
  parishName,
  icon,
  onPress,
  children,
}: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const title = titleIn(occurrence, useLanguage());
  const { category, allDay, cancelled, language, church, location, intention } = occurrence;

  const categoryName = t(`events.category.${category}`);
  const details = dotted(
    !title.includes(categoryName) && categoryName,
    languageName(t, language),
    church?.name,
    location,
  );

  return (
    <Ruled>
      <View style={[styles.entry, { borderColor: theme.category[category] }]}>
        <Touchable onPress={onPress} style={styles.row}>
          <View style={styles.words}>
            <View style={styles.headline}>
              <Text variant="strong" style={cancelled && styles.struck}>
                {dotted(day, allDay ? t('events.allDay') : time)}
              </Text>
              <Text style={cancelled && styles.struck}>{title}</Text>
            </View>
            {cancelled && (
              <Text variant="label" tone="danger">
                {cancellationOf(t, occurrence)}
              </Text>
            )}
            {occurrence.unconfirmed && <UnconfirmedWarning />}
            {intention !== undefined && !cancelled && (
              <Text variant="caption">{t('events.offeredFor', { intention })}</Text>
            )}
            {details !== '' && (
              <Text variant="caption" tone="faded">
                {details}
              </Text>
            )}
            {parishName !== undefined && (
              <Text variant="caption" tone="accent">
                {parishName}
              </Text>
            )}
          </View>
          <Icon name={icon} tone="faded" size={18} />
        </Touchable>
        {children}
      </View>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  entry: { borderLeftWidth: 4, marginVertical: space.s, paddingLeft: space.m },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  words: { flex: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  struck: { textDecorationLine: 'line-through' },
});
