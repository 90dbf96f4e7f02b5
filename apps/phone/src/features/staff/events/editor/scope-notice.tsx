import type { ParishSummary, StaffEvent } from '@parish/contract';
import { piecesInScope, type EditScope } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../ui/notice';
import { useEventWords } from '../use-event-words';

interface Props {
  parish: ParishSummary;
  event: StaffEvent;
  scope: EditScope;
}

/** Which dates of a series the editor changes. */
export function ScopeNotice({ parish, event, scope }: Props) {
  const { t } = useTranslation();
  const words = useEventWords(parish);
  const pieces = piecesInScope(event, scope);

  const hint = `${t(`staffEvents.scope.${scope}`)}. ${t(`staffEvents.scopeHint.${scope}`)}`;
  const parts = pieces.length > 1 ? ['', t('staffEvents.pieces'), ...pieces.map(words.piece)] : [];

  return <Notice icon="repeat">{[hint, ...parts].join('\n')}</Notice>;
}
