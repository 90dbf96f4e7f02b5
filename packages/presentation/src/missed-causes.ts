import type { MissedCause } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';

/** Why a scheduled message did not go. */
export const missedCauseWords: Record<MissedCause, Record<Language, string>> = {
  too_late: {
    en: 'It could not begin within an hour of its time, and may now be out of date.',
    es: 'No pudo salir en la hora siguiente a la prevista, y puede que ya no esté al día.',
  },
  group_archived: {
    en: 'A group that it was for has been archived.',
    es: 'Se archivó un grupo al que iba dirigido.',
  },
  sender_removed: {
    en: 'Whoever scheduled it may no longer write to everyone that it was for.',
    es: 'Quien lo programó ya no puede escribir a todos sus destinatarios.',
  },
  parish_closed: {
    en: 'The parish has been marked as closed.',
    es: 'La parroquia se marcó como cerrada.',
  },
  over_allowance: {
    en: 'It would have gone over the parish’s allowance of emails or texts.',
    es: 'Habría superado el límite de correos o SMS de la parroquia.',
  },
  refused: {
    en: 'It could no longer be sent as it was written.',
    es: 'Ya no se podía enviar tal como estaba escrito.',
  },
};
