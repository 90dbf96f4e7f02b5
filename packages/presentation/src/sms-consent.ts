import type { Language } from '@parish/liturgy/vocabulary';

/**
 * What a person reads wherever they agree to texts, with the names of the two pages linked there.
 * Operators file these words with the carriers, so a change to them belongs in the changelog.
 */
export const smsConsent = {
  en: {
    agreement:
      'By choosing texts you agree to get parish news and notices by text from Parish Community. Message frequency varies. Message and data rates may apply. Reply HELP for help or STOP to stop.',
    terms: 'Text message terms',
    privacy: 'Privacy',
  },
  es: {
    agreement:
      'Al elegir mensajes de texto, acepta recibir noticias y avisos parroquiales de Parish Community por texto. La frecuencia varía. Pueden aplicarse tarifas de mensajes y datos. Responda HELP para obtener ayuda o STOP para cancelar.',
    terms: 'Condiciones',
    privacy: 'Privacidad',
  },
} satisfies Record<Language, object>;
