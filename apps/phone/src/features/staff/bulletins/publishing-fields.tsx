import type { Bulletin } from '@parish/contract';
import { useEmailReach, type PublishingChoice } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { ToggleRow } from '../../../ui/toggle-row';
import { LaterField } from '../later-field';
import { usePublishingWords } from './use-publishing-words';

interface Props {
  bulletin: Bulletin;
  timezone: string;
  choice: PublishingChoice;
  onChange: (changes: Partial<PublishingChoice>) => void;
}

export function PublishingFields({ bulletin, timezone, choice, onChange }: Props) {
  const { t } = useTranslation();
  const words = usePublishingWords();
  const reach = useEmailReach(useServices().api, bulletin.parishId);
  const isEmailed = bulletin.emailId !== null;

  return (
    <View>
      <ToggleRow
        label={t('staffBulletins.email')}
        hint={isEmailed ? t('staffBulletins.alreadyEmailed') : words.reach(reach)}
        value={choice.email}
        disabled={isEmailed || (reach === 0 && !choice.email)}
        onChange={(email) => onChange({ email })}
      />
      <LaterField
        label={t('staffBulletins.publishLater')}
        value={choice.publishAt}
        onChange={(publishAt) => onChange({ publishAt })}
        timezone={timezone}
      />
    </View>
  );
}
