import { channels as allChannels, type Channels } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextLink } from '../../ui/text-link';
import { ToggleRow } from '../../ui/toggle-row';
import { useObstacles } from './use-obstacles';

interface Props {
  channels: Channels;
  onChange: (changes: Partial<Channels>) => void;
}

/** A channel that cannot reach the user shows as off, with the reason and the way to mend it. */
export function ChannelToggles({ channels, onChange }: Props) {
  const { t } = useTranslation();
  const obstacleTo = useObstacles();

  return (
    <View>
      {allChannels.map((channel) => {
        const obstacle = obstacleTo(channel);
        const consent = channel === 'sms' ? t('channels.smsConsent') : undefined;

        return (
          <ToggleRow
            key={channel}
            label={t(`channels.${channel}`)}
            hint={obstacle?.reason ?? consent}
            value={channels[channel] && !obstacle}
            disabled={obstacle !== undefined}
            onChange={(isOn) => onChange({ [channel]: isOn })}
          >
            {obstacle?.remedy && <TextLink {...obstacle.remedy} />}
          </ToggleRow>
        );
      })}
    </View>
  );
}
