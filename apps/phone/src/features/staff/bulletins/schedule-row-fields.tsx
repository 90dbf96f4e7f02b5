import { isWrittenRow, limits, type ScheduleRow } from '@parish/contract';
import { addBlock, editRow, removeBlock, replaceBlock } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { TextField } from '../../../ui/text-field';
import { space } from '../../../ui/theme';
import { useConfirm } from '../../../ui/use-confirm';
import type { BlockFieldsProps } from './block-text-field';

export function ScheduleRowFields({ block: { rows = [] }, onChange, onCursor }: BlockFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      {rows.map((row, index) => (
        <RowFields
          key={index}
          place={index + 1}
          row={row}
          onFocus={() => onCursor(index)}
          onChange={(changed) => onChange({ rows: replaceBlock(rows, index, changed) })}
          onRemove={() => onChange({ rows: removeBlock(rows, index) })}
        />
      ))}
      <Button
        variant="plain"
        icon="add"
        label={t('staffBulletins.addRow')}
        disabled={rows.length >= limits.scheduleRows}
        onPress={() => onChange({ rows: addBlock(rows, { label: '', value: '' }) })}
      />
    </>
  );
}

interface RowProps {
  place: number;
  row: ScheduleRow;
  onChange: (row: ScheduleRow) => void;
  onFocus: () => void;
  onRemove: () => void;
}

function RowFields({ place, row, onChange, onFocus, onRemove }: RowProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  const errorFor = (text: string, limit: number) =>
    text.length > limit ? t('errors.field.tooLong') : undefined;

  async function remove() {
    const question = {
      title: t('staffBulletins.removeRowTitle'),
      action: t('staffBulletins.remove'),
    };

    if (!isWrittenRow(row) || (await confirm(question))) onRemove();
  }

  return (
    <View style={styles.row}>
      <View style={styles.firstLine}>
        <View style={styles.label}>
          <TextField
            label={t('staffBulletins.rowLabel', { place })}
            value={row.label}
            onChangeText={(label) => onChange(editRow(row, { label }))}
            onFocus={onFocus}
            error={errorFor(row.label, limits.titleLength)}
          />
        </View>
        <IconButton
          icon="close-circle-outline"
          label={t('staffBulletins.removeRow', { place })}
          onPress={() => void remove()}
        />
      </View>
      <TextField
        multiline
        scrollEnabled={false}
        label={t('staffBulletins.rowValue', { place })}
        value={row.value}
        onChangeText={(value) => onChange(editRow(row, { value }))}
        onFocus={onFocus}
        error={errorFor(row.value, limits.scheduleValueLength)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.s, paddingTop: space.s },
  firstLine: { flexDirection: 'row', alignItems: 'flex-end' },
  label: { flex: 1 },
});
