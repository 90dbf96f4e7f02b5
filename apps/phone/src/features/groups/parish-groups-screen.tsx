import { useLocalSearchParams } from 'expo-router';
import { Rubric } from '../../ui/section';
import { useParish } from '../parishes/use-parish';
import { GroupList } from './group-list';

export function ParishGroupsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const parish = useParish(id).data;

  return <GroupList parishId={id} heading={parish && <Rubric>{parish.name}</Rubric>} />;
}
