import { imagePath } from '@parish/contract';
import { useFlyerField, type MessageForm } from '@parish/editing';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { space, useTheme } from '../../../ui/theme';

const thumbnailPixels = 320;

/** A phone adds one photo. A draft that was begun in the office may have a PDF's pages. */
export function FlyerField({ control }: { control: Control<MessageForm> }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { api, device } = useServices();
  const { parishId } = useLocalSearchParams<{ parishId: string }>();
  const { pageIds, upload, remove } = useFlyerField({
    api,
    parishId,
    control,
    bytesOf: () => device.pickPhoto(),
  });

  if (pageIds.length === 0) {
    return (
      <>
        <Button
          variant="outlined"
          icon="images-outline"
          label={t('flyers.add')}
          busy={upload.isPending}
          onPress={() => upload.mutate()}
        />
        <ErrorNotice error={upload.error} />
      </>
    );
  }

  return (
    <View style={styles.row}>
      {pageIds.map((id, index) => (
        <Image
          key={index}
          source={{ uri: api.pictureUrl({ url: imagePath(id) }, thumbnailPixels) }}
          contentFit="contain"
          accessible
          accessibilityRole="image"
          accessibilityLabel={t('flyers.title')}
          style={[styles.page, { backgroundColor: theme.hairline }]}
        />
      ))}
      <Button variant="plain" tone="danger" label={t('flyers.remove')} onPress={remove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
  page: { width: 85, height: 110 },
});
