import { hasContent, NewBlock, type Block } from '@parish/contract';
import { lacksPhoto } from '@parish/editing';
import { dotted } from '@parish/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Picture } from '../../../ui/picture';
import { Ruled } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { space, useIsCramped } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useConfirm } from '../../../ui/use-confirm';

interface Props {
  block: Block;
  index: number;
  isLast: boolean;
  isOpen: boolean;
  onToggle: () => void;
  onMove: (to: number) => void;
  onRemove: () => void;
  /** The block's fields, which show while it is open. */
  children: ReactNode;
}

function wordsOf({ title, text, description, rows = [] }: Block) {
  return dotted(title, ...rows.map(({ label, value }) => label || value), text, description);
}

export function BlockCard({
  block,
  index,
  isLast,
  isOpen,
  onToggle,
  onMove,
  onRemove,
  children,
}: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isCramped = useIsCramped();

  const type = t(`staffBulletins.types.${block.type}`);
  const name = t('staffBulletins.blockName', { type, place: index + 1 });
  const words = wordsOf(block);
  const isBlank = words === '' && !hasContent(block);
  const excerpt = isBlank ? t('staffBulletins.empty') : words.replace(/\s+/g, ' ');

  async function remove() {
    const question = { title: t('staffBulletins.removeTitle'), action: t('staffBulletins.remove') };

    if (isBlank || (await confirm(question))) onRemove();
  }

  return (
    <Ruled>
      <View style={!isCramped && styles.line}>
        <Touchable
          aria-expanded={isOpen}
          onPress={onToggle}
          style={[styles.summary, !isCramped && styles.wide]}
        >
          <Text variant="label" tone="accent">
            {type}
          </Text>
          {!isOpen && block.picture && (
            <Picture picture={block.picture} width={96} aspectRatio={3 / 2} />
          )}
          {!isOpen && excerpt !== '' && (
            <Text
              variant={block.type === 'heading' ? 'title' : 'body'}
              tone={isBlank ? 'faded' : 'ink'}
              numberOfLines={2}
            >
              {excerpt}
            </Text>
          )}
          {!isOpen && lacksPhoto(block) && (
            <Text variant="caption" tone="danger">
              {t('staffBulletins.noPhoto')}
            </Text>
          )}
          {!isOpen && !NewBlock.safeParse(block).success && (
            <Text variant="caption" tone="danger">
              {t('errors.field.tooLong')}
            </Text>
          )}
        </Touchable>
        <View style={styles.line}>
          <IconButton
            icon="arrow-up"
            label={t('staffBulletins.moveUp', { name })}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('staffBulletins.moveDown', { name })}
            disabled={isLast}
            onPress={() => onMove(index + 1)}
          />
        </View>
      </View>
      {isOpen && (
        <View style={styles.fields}>
          {children}
          <View style={[styles.line, styles.ends]}>
            <Button
              variant="plain"
              tone="danger"
              label={t('staffBulletins.remove')}
              onPress={() => void remove()}
            />
            <Button variant="plain" label={t('staffBulletins.close')} onPress={onToggle} />
          </View>
        </View>
      )}
    </Ruled>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  ends: { flexWrap: 'wrap', justifyContent: 'space-between' },
  summary: { gap: space.xs, justifyContent: 'center', paddingVertical: space.m },
  wide: { flex: 1 },
  fields: { gap: space.s },
});
