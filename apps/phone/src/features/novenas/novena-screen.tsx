import { findNovena } from '@parish/liturgy/novenas';
import { useLocalSearchParams } from 'expo-router';
import { useLanguage } from '../../i18n/use-language';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { usePrayers } from '../prayers/use-prayers';
import { Beginning } from './beginning';
import { UnderWay } from './under-way';
import { useBegunNovenas } from './use-begun-novenas';

/** Its id is a novena's, or that of any prayer in the book. */
export function NovenaScreen() {
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { prayers, paintings } = usePrayers();
  const begun = useBegunNovenas().find((each) => each.id === id);

  // The key takes the page back to its top when a day is marked or undone.
  if (begun) return <UnderWay key={begun.prayedOn.length} begun={begun} />;

  const novena = findNovena(id);
  if (novena) {
    const artwork = paintings.find((each) => each.id === novena.artworkId) ?? null;

    return <Beginning id={id} title={novena[language].title} artwork={artwork} novena={novena} />;
  }

  const prayer = prayers.find((each) => each.id === id);
  if (prayer) return <Beginning id={id} title={prayer.title} artwork={prayer.artwork} />;

  return <NotFoundScreen />;
}
