import type { ParishSummary } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { space } from '../../ui/theme';
import { ParishActions } from '../parishes/parish-actions';
import { useParishes } from '../parishes/use-parish';

/** Several parishes have their actions here, under their names. One alone has them higher up. */
export function YourParishes({ parishes }: { parishes: ParishSummary[] }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Section title={t('home.yourParishes', { count: parishes.length })}>
      {parishes.map((parish) => (
        <View key={parish.id} style={{ gap: space.s, paddingBottom: space.s }}>
          <Row
            title={parish.name}
            detail={t('home.parishDetails')}
            onPress={() => router.push(`/parishes/${parish.id}`)}
          />
          {parishes.length > 1 && <FavoriteActions parishId={parish.id} />}
        </View>
      ))}
    </Section>
  );
}

export function FavoriteActions({ parishId }: { parishId: string }) {
  const [parish] = useParishes([parishId]).parishes;

  if (!parish || parish.closedAt !== undefined) return null;

  return <ParishActions parish={parish} />;
}
