import { eventLanguages, nearbyOccasions, usualRadiusKm } from '@parish/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Chips } from '../../ui/chip';
import { ChooseOne } from '../../ui/choices';
import { Icon } from '../../ui/icon';
import { useIsCramped } from '../../ui/theme';
import { languageName } from '../events/language-name';
import { nearbyCategories, radiiKm, wholeMilesOf, type Filters } from './use-nearby';

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** With large text the chips would fill the screen, so they fold into one until it is tapped. */
export function FilterChips({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const [isOpen, setIsOpen] = useState(false);

  if (!isCramped) return <AllChips filters={filters} onChange={onChange} />;

  // The category is not counted, since the screen's title names it.
  const { occasion, language, radiusKm } = filters;
  const inUse = [occasion, language, radiusKm !== usualRadiusKm].filter(Boolean).length;

  function changeAndFold(changed: Filters) {
    setIsOpen(false);
    onChange(changed);
  }

  return (
    <View>
      <Chips>
        <Chip
          label={inUse > 0 ? t('nearby.filtersInUse', { inUse }) : t('nearby.filters')}
          leading={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
          onPress={() => setIsOpen(!isOpen)}
        />
      </Chips>
      {isOpen && <AllChips filters={filters} onChange={changeAndFold} />}
    </View>
  );
}

function AllChips({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState<'language' | 'radius'>();

  const languageLabel = (code?: string) => languageName(t, code ?? null) ?? t('nearby.anyLanguage');
  const radiusLabel = (km: number) => t('nearby.within', { miles: wholeMilesOf(km) });

  function change(changes: Partial<Filters>) {
    setUnfolded(undefined);
    onChange({ ...filters, ...changes });
  }

  return (
    <View>
      <ChooseOne
        options={nearbyCategories}
        chosen={filters.category}
        nameOf={(category) => t(`events.category.${category}`)}
        onChange={(category) => change({ category, occasion: undefined })}
      />
      {filters.category === 'mass' && (
        <ChooseOne
          options={[undefined, ...nearbyOccasions]}
          chosen={filters.occasion}
          nameOf={(occasion) => t(occasion ? `nearby.occasion.${occasion}` : 'nearby.soonest')}
          onChange={(occasion) => change({ occasion })}
        />
      )}
      <Chips>
        <Chip
          label={languageLabel(filters.language)}
          leading={<Icon name="chevron-down" size={14} />}
          onPress={() => setUnfolded(unfolded === 'language' ? undefined : 'language')}
        />
        <Chip
          label={radiusLabel(filters.radiusKm)}
          leading={<Icon name="chevron-down" size={14} />}
          onPress={() => setUnfolded(unfolded === 'radius' ? undefined : 'radius')}
        />
      </Chips>
      {unfolded === 'language' && (
        <ChooseOne
          options={[undefined, ...eventLanguages]}
          chosen={filters.language}
          nameOf={languageLabel}
          onChange={(language) => change({ language })}
        />
      )}
      {unfolded === 'radius' && (
        <ChooseOne
          options={radiiKm}
          chosen={filters.radiusKm}
          nameOf={radiusLabel}
          onChange={(radiusKm) => change({ radiusKm })}
        />
      )}
    </View>
  );
}
