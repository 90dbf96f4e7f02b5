import type { LiturgicalColour } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../ui/theme';

export function ColourBar({ colour }: { colour: LiturgicalColour }) {
  const { t } = useTranslation();
  const { cloth, edge } = useTheme().liturgical[colour];

  return (
    <View
      accessible
      role="img"
      aria-label={t(`liturgy.colour.${colour}`)}
      style={[styles.bar, { backgroundColor: cloth, borderColor: edge }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: space.m, marginHorizontal: -space.l, borderTopWidth: 3, borderBottomWidth: 3 },
});
