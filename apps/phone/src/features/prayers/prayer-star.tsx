import type { Prayer } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';
import { IconButton } from '../../ui/icon-button';

export function PrayerStar({ prayer }: { prayer: Prayer }) {
  const { t } = useTranslation();
  const { stars } = useServices();
  const isStarred = useStore(stars.store, ({ prayerIds }) => prayerIds.includes(prayer.id));

  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      label={t('prayers.star', { title: prayer.title })}
      selected={isStarred}
      onPress={() => stars.set(prayer.id, !isStarred)}
    />
  );
}
