import { limits } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { LocationError } from '../location/location-error';
import type { SearchOrigin } from './use-search-origin';

export function PlaceField({ searchOrigin }: { searchOrigin: SearchOrigin }) {
  const { t } = useTranslation();
  const { typed, setTyped, churchName, located, locateAgain } = searchOrigin;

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
      {typed === '' && churchName !== undefined && (
        <Text variant="caption" tone="faded">
          {t('nearby.near', { place: churchName })}
        </Text>
      )}
      {typed === '' && <LocationError located={located} />}
    </>
  );
}
