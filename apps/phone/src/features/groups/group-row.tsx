import { channels, groupKindOf, type Group } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, useIsCramped } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useSingleTap } from '../../ui/use-single-tap';
import type { Standing } from '../account/use-memberships';
import { useBlockers } from '../channels/use-blockers';
import { useGroupAction } from './use-group-action';

export const GroupRow = memo(function GroupRow({ group }: { group: Group }) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { standing, label, act } = useGroupAction(group);
  const onPress = useSingleTap(act);

  return (
    <Ruled>
      <View style={styles.row}>
        <View style={[styles.heading, !isCramped && styles.sideBySide]}>
          <View style={!isCramped && styles.words}>
            <Text variant="title">{group.name}</Text>
            {group.isPrivate && (
              <Text variant="label" tone="faded">
                {t('groups.private')}
              </Text>
            )}
            {!standing && groupKindOf(group) === 'byApproval' && (
              <Text variant="label" tone="faded">
                {t('groups.byApproval')}
              </Text>
            )}
            {standing?.status === 'requested' && (
              <Text variant="label" tone="accent">
                {t('groups.awaitingApproval')}
              </Text>
            )}
          </View>
          <Button
            variant="outlined"
            tone={standing ? 'faded' : 'accent'}
            label={label}
            spokenLabel={t('groups.actionOn', { action: label, name: group.name })}
            onPress={onPress}
          />
        </View>
        {group.description !== '' && (
          <Text variant="caption" tone="faded">
            {group.description}
          </Text>
        )}
        {standing?.status === 'member' && <SettingsLink group={group} standing={standing} />}
      </View>
    </Ruled>
  );
});

function SettingsLink({ group, standing }: { group: Group; standing: Standing }) {
  const { t } = useTranslation();
  const router = useRouter();
  const blockerOf = useBlockers();
  const arriving = channels
    .filter((channel) => standing[channel] && !blockerOf(channel))
    .map((channel) => t(`channels.${channel}`));

  return (
    <Touchable
      role="link"
      aria-label={t('groups.actionOn', { action: t('groups.settingsTitle'), name: group.name })}
      onPress={() => router.push(`/groups/${group.id}`)}
      style={styles.settings}
    >
      <Icon name="notifications-outline" size={18} />
      <Text variant="label" tone="accent">
        {arriving.length > 0 ? dotted(...arriving) : t('groups.inboxOnly')}
      </Text>
      <Icon name="chevron-forward" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: space.m },
  heading: { gap: space.s },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  settings: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: -space.s },
});
