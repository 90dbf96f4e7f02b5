import { groupKindFields, groupKindOf, groupKinds, type GroupKind } from '@parish/contract';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChooseOne } from '../../../ui/choices';
import { Text } from '../../../ui/text';
import type { GroupDraft } from './group-draft';

export function KindField<Parsed>({ control }: { control: Control<GroupDraft, unknown, Parsed> }) {
  const { t } = useTranslation();
  const byApproval = useController({ control, name: 'byApproval' }).field;
  const isPrivate = useController({ control, name: 'isPrivate' }).field;
  const chosen = groupKindOf({ byApproval: byApproval.value, isPrivate: isPrivate.value });

  function choose(kind: GroupKind) {
    const fields = groupKindFields(kind);

    byApproval.onChange(fields.byApproval);
    isPrivate.onChange(fields.isPrivate);
  }

  return (
    <View>
      <ChooseOne
        label={t('staffGroups.joining')}
        options={groupKinds}
        nameOf={(kind) => t(`staffGroups.kinds.${kind}`)}
        chosen={chosen}
        onChange={choose}
      />
      <Text variant="caption" tone="faded">
        {t(`staffGroups.kindHints.${chosen}`)}
      </Text>
    </View>
  );
}
