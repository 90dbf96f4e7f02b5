import { nextEditionWithItsWeek } from '@parish/editing';
import { sundayOnOrAfter } from '@parish/liturgy/dates';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../../data/present';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { space } from '../../../ui/theme';
import { useBulletins } from '../../bulletins/use-bulletins';
import { OnlineOnly } from '../online-only';
import { showAsSaved } from './use-staff-bulletins';

export function NewEditionButtons({ parishId }: { parishId: string }) {
  const { t } = useTranslation();
  const lastId = useBulletins(parishId).data?.pages[0]?.bulletins[0]?.id;
  const blank = useNewEdition(parishId);
  const copy = useNewEdition(parishId, lastId);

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

/** Makes a draft on the server, blank or from an earlier edition, and opens it in the editor. */
function useNewEdition(parishId: string, earlierId?: string) {
  const services = useServices();
  const { api, device } = services;
  const router = useRouter();
  const today = useToday();

  // The same for each try, so that a lost reply makes no second draft.
  const [id, setId] = useState(() => device.newId());

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const edition = earlierId
        ? await nextEditionWithItsWeek(api, await api.getBulletin(earlierId), today)
        : { editionDate: sundayOnOrAfter(today) };

      return api.createBulletin(parishId, { ...edition, id });
    },
    onSuccess: (draft) => showAsSaved(services, draft),
  });

  function open() {
    router.push(`/staff/${parishId}/bulletins/${id}`);
    setId(device.newId());
  }

  return { isPending, error, start: () => mutate(undefined, { onSuccess: open }) };
}
