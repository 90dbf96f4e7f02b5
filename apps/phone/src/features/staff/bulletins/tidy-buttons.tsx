import {
  blockEditsOf,
  splitBlock,
  wordBlockTypes,
  type DraftBlock,
  type EditionStore,
  type WordBlockType,
} from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../data/use-services';
import { Chip, Chips } from '../../../ui/chip';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';

interface Props {
  store: EditionStore;
  block: DraftBlock;
  cursor: number;
  canJoin: boolean;
  isFull: boolean;
  onOpen: (key: string | undefined) => void;
}

export function TidyButtons({ store, block, cursor, canJoin, isFull, onOpen }: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const edits = blockEditsOf(store);
  const otherTypes = wordBlockTypes.filter((type) => type !== block.type);

  function changeType(type: WordBlockType) {
    edits.changeType(block.key, type);
    onOpen(block.key);
  }

  function split() {
    if (!splitBlock(block, cursor)) return device.toast(t('staffBulletins.placeCursor'), 'error');

    const lowerKey = device.newId();
    edits.split(block.key, cursor, lowerKey);
    onOpen(lowerKey);
  }

  return (
    <>
      <Chips>
        {canJoin && (
          <Chip
            leading={<Icon name="git-merge-outline" size={16} />}
            label={t('staffBulletins.join')}
            onPress={() => onOpen(edits.joinToAbove(block.key)?.key)}
          />
        )}
        {!isFull && (
          <Chip
            leading={<Icon name="cut-outline" size={16} />}
            label={t('staffBulletins.split')}
            onPress={split}
          />
        )}
      </Chips>
      <View>
        <Text variant="label" tone="faded">
          {t('staffBulletins.changeTo')}
        </Text>
        <Chips>
          {otherTypes.map((type) => (
            <Chip
              key={type}
              label={t(`staffBulletins.types.${type}`)}
              spokenLabel={`${t('staffBulletins.changeTo')}: ${t(`staffBulletins.types.${type}`)}`}
              onPress={() => changeType(type)}
            />
          ))}
        </Chips>
      </View>
    </>
  );
}
