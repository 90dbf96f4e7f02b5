import { audienceOfKey } from '@parish/contract';
import type { Audiences, MessageForm } from '@parish/editing';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/button';
import { ChooseMany } from '../../../ui/choices';
import { QueryFallback } from '../../../ui/query-fallback';
import { Text } from '../../../ui/text';

interface Props {
  control: Control<MessageForm>;
  audiences: Audiences;
}

/** Folded away until it is asked for, since most messages have one audience. */
export function FurtherAudiences({ control, audiences }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'alsoTo' });
  const [wasOpened, setWasOpened] = useState(false);
  const { query, offeredKeys, furtherKeys, nameOf, isOneGone } = audiences;

  function choose(keys: string[]) {
    setWasOpened(true);
    field.onChange(keys.map(audienceOfKey));
  }

  if (query.data && offeredKeys.length === 0) return null;

  if (!wasOpened && furtherKeys.length === 0) {
    return (
      <Button
        variant="plain"
        icon="add"
        label={t('staffMessages.addAudiences')}
        onPress={() => setWasOpened(true)}
      />
    );
  }

  if (!query.data) return <QueryFallback query={query} />;

  return (
    <View>
      <ChooseMany
        label={t('staffMessages.alsoTo')}
        options={offeredKeys}
        nameOf={(key) => nameOf(key) ?? t('staffMessages.unavailable')}
        chosen={furtherKeys}
        onChange={choose}
      />
      <Text variant="caption" tone={isOneGone ? 'danger' : 'faded'}>
        {t(isOneGone ? 'staffMessages.oneGone' : 'staffMessages.oneCopy')}
      </Text>
    </View>
  );
}
