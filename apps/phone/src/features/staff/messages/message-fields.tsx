import { limits, type Group } from '@parish/contract';
import type { Audiences, MessageForm } from '@parish/editing';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChooseOne } from '../../../ui/choices';
import { FormField } from '../../../ui/form-field';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { FlyerField } from './flyer-field';
import { FurtherAudiences } from './further-audiences';

interface Props {
  control: Control<MessageForm>;
  groups: Group[];
  offersWholeParish: boolean;
  audiences: Audiences;
}

export function MessageFields({ control, groups, offersWholeParish, audiences }: Props) {
  const { t } = useTranslation();

  return (
    <>
      <Audience control={control} groups={groups} offersWholeParish={offersWholeParish} />
      <FurtherAudiences control={control} audiences={audiences} />
      <FormField
        control={control}
        name="title"
        label={t('staffMessages.title')}
        invalid={t('staffMessages.titleError', { limit: limits.titleLength })}
      />
      <View style={{ gap: space.xs }}>
        <FormField
          control={control}
          name="body"
          label={t('staffMessages.body')}
          invalid={t('staffMessages.bodyError', { limit: limits.messageLength })}
          multiline
        />
        <BodyLength control={control} />
      </View>
      <FlyerField control={control} />
    </>
  );
}

function Audience({ control, groups, offersWholeParish }: Omit<Props, 'audiences'>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'groupId' });
  const groupIds = groups.map(({ id }) => id);

  return (
    <ChooseOne
      label={t('staffMessages.audience')}
      options={offersWholeParish ? [null, ...groupIds] : groupIds}
      nameOf={(groupId) =>
        groups.find(({ id }) => id === groupId)?.name ?? t('staffMessages.wholeParish')
      }
      chosen={field.value}
      onChange={field.onChange}
    />
  );
}

function BodyLength({ control }: Pick<Props, 'control'>) {
  const { t } = useTranslation();
  const { length } = useWatch({ control, name: 'body' }).trim();
  const limit = limits.messageLength;

  return (
    <Text
      variant="caption"
      tone={length > limit ? 'danger' : 'faded'}
      style={{ textAlign: 'right' }}
    >
      {t('staffMessages.length', { length, limit })}
    </Text>
  );
}
