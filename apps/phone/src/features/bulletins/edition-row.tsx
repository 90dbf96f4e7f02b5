import type { BulletinSummary } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Picture } from '../../ui/picture';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, useIsCramped, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface Props {
  edition: BulletinSummary;
  /** A word above the title, such as "Draft". */
  rubric?: string;
  onPress: () => void;
}

const thumbnail = { width: 80, aspectRatio: 4 / 5 };

export function EditionRow({ edition: { cover, title, editionDate }, rubric, onPress }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const isCramped = useIsCramped();

  return (
    <Ruled>
      <Touchable onPress={onPress} style={[styles.edition, !isCramped && styles.sideBySide]}>
        {cover ? (
          <Picture picture={cover.picture} {...thumbnail} />
        ) : (
          <View style={[styles.noCover, { backgroundColor: theme.hairline }]}>
            <Icon name="image-outline" tone="faded" />
          </View>
        )}
        <View style={styles.words}>
          {rubric !== undefined && (
            <Text variant="rubric" tone="accent">
              {rubric}
            </Text>
          )}
          <Text variant="title">{title || t('staffBulletins.untitled')}</Text>
          {editionDate !== null && (
            <Text variant="caption" tone="faded">
              {format.date(editionDate, 'full')}
            </Text>
          )}
        </View>
      </Touchable>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  edition: { columnGap: space.l, rowGap: space.s, paddingVertical: space.m },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  noCover: { ...thumbnail, alignItems: 'center', justifyContent: 'center' },
  words: { flexShrink: 1, gap: space.xs },
});
