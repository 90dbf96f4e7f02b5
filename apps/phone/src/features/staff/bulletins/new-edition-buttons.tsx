import type { ParishSummary } from '@parish/contract';
import { useNewEdition, type NewEditionOptions } from '@parish/editing';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { space } from '../../../ui/theme';
import { useBulletins } from '../../bulletins/use-bulletins';
import { useParishToday } from '../events/use-parish-today';
import { OnlineOnly } from '../online-only';
import { showAsSaved } from './use-staff-bulletins';

export function NewEditionButtons({ parish }: { parish: ParishSummary }) {
  const { t } = useTranslation();
  const services = useServices();
  const router = useRouter();
  const today = useParishToday(parish);
  const lastId = useBulletins(parish.id).data?.pages[0]?.bulletins[0]?.id;

  const options: NewEditionOptions = {
    api: services.api,
    newId: services.device.newId,
    parishId: parish.id,
    today,
    showAsSaved: (draft) => showAsSaved(services, draft),
    open: ({ id }) => router.push(`/staff/${parish.id}/bulletins/${id}`),
  };
  const blank = useNewEdition(options);
  const copy = useNewEdition(options, lastId);

  return (
    <View style={{ gap: space.m, paddingBottom: space.m }}>
      <OnlineOnly>
        <Button
          icon="add"
          label={t('staffBulletins.new')}
          busy={blank.isPending}
          onPress={blank.start}
        />
        {lastId !== undefined && (
          <Button
            variant="outlined"
            label={t('staffBulletins.fromLast')}
            busy={copy.isPending}
            onPress={copy.start}
          />
        )}
      </OnlineOnly>
      <ErrorNotice error={blank.error ?? copy.error} />
    </View>
  );
}
