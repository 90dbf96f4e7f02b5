import type { Occurrence, Parish } from '@parish/contract';
import { View } from 'react-native';
import { space } from '../../ui/theme';
import { useSelectedParish } from '../favorites/use-favorites';
import { hasTimesSource, TimesSource } from '../parishes/times-source';

/** The footnote of a list: where its Mass, Confession and Adoration times come from. */
export function ListSources({ parishes, listed }: { parishes: Parish[]; listed: Occurrence[] }) {
  const showsAll = useSelectedParish() === undefined;
  const times = listed.filter(({ category }) => category !== 'event');
  const sources = parishes
    .filter(hasTimesSource)
    .filter(({ id }) => times.some(({ parishId }) => parishId === id));

  if (sources.length === 0) return null;

  return (
    <View style={{ gap: space.xs, paddingTop: space.s }}>
      {sources.map((parish) => (
        <TimesSource
          key={parish.id}
          parish={parish}
          namesParish={showsAll || parishes.length > 1}
        />
      ))}
    </View>
  );
}
