import type { FlyerPage } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageViewer } from '../../ui/page-viewer/page-viewer';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function Flyer({ pages }: { pages: FlyerPage[] }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [openIndex, setOpenIndex] = useState<number>();

  const positionOf = (index: number) =>
    pages.length > 1 && t('pages.position', { page: index + 1, total: pages.length });

  return (
    <View style={{ gap: space.m }}>
      {pages.map((page, index) => (
        <Touchable
          // Two pages that are alike have the same id.
          key={index}
          aria-label={dotted(t('flyers.title'), positionOf(index), page.description)}
          accessibilityHint={t('pages.enlarge')}
          onPress={() => setOpenIndex(index)}
          style={{ gap: space.xs }}
        >
          <View style={[styles.page, { borderColor: theme.hairline }]}>
            <Picture picture={page} fullSize />
          </View>
          <Text variant="caption" tone="faded">
            {dotted(positionOf(index), t('pages.enlarge'))}
          </Text>
        </Touchable>
      ))}
      {openIndex !== undefined && (
        <PageViewer
          title={t('flyers.title')}
          pages={pages}
          firstIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { borderWidth: 1 },
});
