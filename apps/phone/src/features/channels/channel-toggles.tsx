import { channels as allChannels, type Channel, type Channels } from '@parish/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { TextLink } from '../../ui/text-link';
import { ToggleRow } from '../../ui/toggle-row';
import { SmsConsentNote } from './sms-consent-note';
import { useBlockers } from './use-blockers';

interface Props {
  channels: Channels;
  onChange: (changes: Partial<Channels>) => void;
}

export function ChannelToggles({ channels, onChange }: Props) {
  // A stable callback, so that flipping one switch does not re-render the other rows.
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
  const blockerOf = useBlockers();

  const blocker = blockerOf(channel);

  return (
    <ToggleRow
      label={t(`channels.${channel}`)}
      hint={blocker?.reason}
      value={isOn && !blocker}
      disabled={blocker !== undefined}
      onChange={(value) => onChange({ [channel]: value })}
    >
      {blocker?.remedy && <TextLink {...blocker.remedy} />}
      {channel === 'sms' && !blocker && <SmsConsentNote />}
    </ToggleRow>
  );
});
