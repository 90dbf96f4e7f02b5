import type { Step } from '@parish/liturgy/guided';
import { withoutMarks } from '@parish/liturgy/prayers';
import { useTranslation } from 'react-i18next';
import { usePrayers } from '../prayers/use-prayers';

// A sentence's lines run on, so that the Our Father fits under its painting without a scroll.
const breakInSentence = /([,;])\n(?![VR]\. )/g;

export function useStepWords({ part, position, prayerId, count, times }: Step) {
  const { t } = useTranslation();
  const { wordingOf } = usePrayers();

  const { title = '', text = '' } = (prayerId ? wordingOf(prayerId) : part.meditation) ?? {};
  const name = title.replace(/ \(.*\)$/, '');
  const announcement =
    position === 0 && part.meditation ? `${part.name}. ${part.meditation.title}.\n` : '';

  return {
    label: times > 1 ? t('guided.counted', { name, number: count, times }) : name,
    text: text.replace(breakInSentence, '$1 '),
    citation: prayerId ? undefined : part.meditation?.citation,
    spoken: announcement + withoutMarks(text),
  };
}
