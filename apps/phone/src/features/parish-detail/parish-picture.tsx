import type { Parish } from '@parish/contract';
import { parishPhotoShape } from '@parish/presentation';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import churchDrawing from '../../../assets/church.png';
import { Picture } from '../../ui/picture';
import { space, useTheme } from '../../ui/theme';

/** The parish's photograph or, as most have none, our drawing of a church in the day's colour. */
export function ParishPicture({ parish: { photo } }: { parish: Parish }) {
  const theme = useTheme();

  return (
    <View style={styles.top}>
      {photo ? (
        <Picture edgeToEdge picture={photo} aspectRatio={parishPhotoShape} />
      ) : (
        <View style={[styles.edgeToEdge, { backgroundColor: theme.tint }]}>
          <Image source={churchDrawing} tintColor={theme.accent} style={styles.drawing} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: -space.l },
  edgeToEdge: { marginHorizontal: -space.l },
  drawing: { width: '100%', aspectRatio: 2 },
});
