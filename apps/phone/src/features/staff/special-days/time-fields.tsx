import { eventCategories, limits } from '@parish/contract';
import { endAt, isFitTitle, movedTo, type SheetRow, type TimeEdit } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/button';
import { ChooseOne } from '../../../ui/choices';
import { TimeField } from '../../../ui/picker-fields';
import { TextField } from '../../../ui/text-field';
import { space } from '../../../ui/theme';
import { ChurchChoice, LanguageChoice } from '../events/editor/detail-choices';

interface Props {
  row: SheetRow;
  parishId: string;
  onChange: (edit: TimeEdit) => void;
  onRemove: () => void;
}

export function TimeFields({ row, parishId, onChange, onRemove }: Props) {
  const { t } = useTranslation();
  const titleError = t('staffEvents.titleError', { limit: limits.titleLength });

  return (
    <View style={styles.fields}>
      <TextField
        label={t('staffEvents.eventTitle')}
        value={row.title}
        error={isFitTitle(row.title) ? undefined : titleError}
        onChangeText={(title) => onChange({ title })}
      />
      <View style={styles.hours}>
        <TimeField
          label={t('staffEvents.starts')}
          value={row.start.slice(11)}
          onChange={(clock) => onChange(movedTo(row, clock))}
        />
        <TimeField
          label={t('staffEvents.ends')}
          value={row.end.slice(11)}
          onChange={(clock) => onChange({ end: endAt(row.start, clock) })}
        />
      </View>
      <ChooseOne
        label={t('staffEvents.category')}
        options={eventCategories}
        nameOf={(category) => t(`events.category.${category}`)}
        chosen={row.category}
        onChange={(category) => onChange({ category })}
      />
      <ChurchChoice
        parishId={parishId}
        value={row.churchId}
        onChange={(churchId) => onChange({ churchId })}
      />
      <LanguageChoice value={row.language} onChange={(language) => onChange({ language })} />
      <Button variant="plain" tone="danger" label={t('staffDays.remove')} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.m, paddingVertical: space.m },
  hours: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
});
