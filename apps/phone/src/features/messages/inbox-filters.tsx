import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip';
import { space } from '../../ui/theme';
import { useUnreadCount } from './use-inbox';
import type { Sender } from './use-senders';

interface Props {
  senders: Sender[];
  selected: Sender | undefined;
  onSelect: (senderId: string) => void;
}

export function InboxFilters({ senders, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const all = { id: 'all', name: t('messages.all'), filter: {} };

  if (senders.length < 2) return null;

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[all, ...senders].map((sender) => (
        <SenderChip
          key={sender.id}
          sender={sender}
          selected={sender === (selected ?? all)}
          onPress={() => onSelect(sender.id)}
        />
      ))}
    </ScrollView>
  );
}

interface SenderChipProps {
  sender: Sender;
  selected: boolean;
  onPress: () => void;
}

function SenderChip({ sender: { name, filter }, ...chip }: SenderChipProps) {
  const { t } = useTranslation();
  const unread = useUnreadCount(filter);
  const label = unread > 0 ? t('messages.withUnread', { name, unread }) : name;

  return <Chip role="tab" label={label} {...chip} />;
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.l, marginTop: -space.s },
  chips: { gap: space.xs, paddingHorizontal: space.l },
});
