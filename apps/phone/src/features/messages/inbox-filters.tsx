import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip';
import { space } from '../../ui/theme';
import { useUnreadCounter } from './use-inbox';
import type { Sender } from './use-senders';

interface Props {
  senders: Sender[];
  selected: Sender | undefined;
  onSelect: (senderId: string) => void;
}

export function InboxFilters({ senders, selected, onSelect }: Props) {
  const { t } = useTranslation();
  const countUnread = useUnreadCounter();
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
          name={sender.name}
          unread={countUnread(sender.filter)}
          selected={sender === (selected ?? all)}
          onPress={() => onSelect(sender.id)}
        />
      ))}
    </ScrollView>
  );
}

interface SenderChipProps {
  name: string;
  unread: number;
  selected: boolean;
  onPress: () => void;
}

function SenderChip({ name, unread, ...chip }: SenderChipProps) {
  const { t } = useTranslation();
  const label = unread > 0 ? t('messages.withUnread', { name, unread }) : name;

  return <Chip role="tab" label={label} {...chip} />;
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.l, marginTop: -space.s },
  chips: { gap: space.xs, paddingHorizontal: space.l },
});
