import type { Parish } from '@parish/contract';
import { placeOf } from '@parish/presentation';
import { View } from 'react-native';
import { Text } from '../../ui/text';

/** Names the parish that a form is about. */
export function ParishHeading({ parish }: { parish: Parish }) {
  return (
    <View>
      <Text role="heading" variant="title">
        {parish.name}
      </Text>
      <Text tone="faded">{placeOf(parish)}</Text>
    </View>
  );
}
