import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Chips } from '../../ui/chip';
import { Screen } from '../../ui/screen';
import { Rubric } from '../../ui/section';
import { FindYourParish } from '../favorites/find-your-parish';
import { useSelectedParish } from '../favorites/use-favorites';
import { useOwnParishes } from '../favorites/use-own-parishes';
import { GroupList } from './group-list';

/** The groups of the user's own parishes, one parish at a time. */
export function GroupsScreen() {
  const { t } = useTranslation();
  const parishes = useOwnParishes();
  const [chosenId, setChosenId] = useState(useSelectedParish()?.id);
  const parish = parishes.find(({ id }) => id === chosenId) ?? parishes[0];

  if (!parish) {
    return (
      <Screen title={t('groups.title')}>
        <FindYourParish />
      </Screen>
    );
  }

  const choices = (
    <Chips role="tablist">
      {parishes.map(({ id, name }) => (
        <Chip
          key={id}
          role="tab"
          label={name}
          selected={id === parish.id}
          onPress={() => setChosenId(id)}
        />
      ))}
    </Chips>
  );

  return (
    <GroupList
      parishId={parish.id}
      heading={parishes.length > 1 ? choices : <Rubric>{parish.name}</Rubric>}
    />
  );
}
