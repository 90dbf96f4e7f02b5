import { channels as allChannels, type Channel, type Channels } from '@parish/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { TextLink } from '../../ui/text-link';
import { ToggleRow } from '../../ui/toggle-row';
import { useObstacles } from './use-obstacles';

interface Props {
  channels: Channels;
  onChange: (changes: Partial<Channels>) => void;
}

export function ChannelToggles({ channels, onChange }: Props) {
  // It keeps its identity, so that flipping one switch leaves the other rows as they are.
  const change = useLatestCallback(onChange);

  return (
    <View>
      {allChannels.map((channel) => (
        <ChannelToggle key={channel} channel={channel} isOn={channels[channel]} onChange={change} />
      ))}
    </View>
  );
}

interface ToggleProps extends Pick<Props, 'onChange'> {
  channel: Channel;
  isOn: boolean;
}

/** A channel that cannot reach the user shows as off, with the reason and the way to mend it. */
const ChannelToggle = memo(function ChannelToggle({ channel, isOn, onChange }: ToggleProps) {
  const { t } = useTranslation();
  const obstacleTo = useObstacles();

  const obstacle = obstacleTo(channel);
  const consent = channel === 'sms' ? t('channels.smsConsent') : undefined;

  return (
    <ToggleRow
      label={t(`channels.${channel}`)}
      hint={obstacle?.reason ?? consent}
      value={isOn && !obstacle}
      disabled={obstacle !== undefined}
      onChange={(value) => onChange({ [channel]: value })}
    >
      {obstacle?.remedy && <TextLink {...obstacle.remedy} />}
    </ToggleRow>
  );
});
