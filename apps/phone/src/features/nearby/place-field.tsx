import { limits } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { LocationTrouble } from '../parishes/location-trouble';
import type { Whereabouts } from './use-whereabouts';

export function PlaceField({ whereabouts }: { whereabouts: Whereabouts }) {
  const { t } = useTranslation();
  const { typed, setTyped, located, locateAgain } = whereabouts;

  return (
    <>
      <View style={{ flexDirection: 'row', alignItems: 'flex-end', gap: space.xs }}>
        <View style={{ flex: 1 }}>
          <TextField
            label={t('nearby.placeLabel')}
            placeholder={located?.status === 'found' ? t('nearby.myPosition') : undefined}
            role="searchbox"
            value={typed}
            onChangeText={setTyped}
            maxLength={limits.searchMaxLength}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
          />
        </View>
        <IconButton icon="locate-outline" label={t('nearby.useMyPosition')} onPress={locateAgain} />
      </View>
      {typed === '' && <LocationTrouble located={located} />}
    </>
  );
}
