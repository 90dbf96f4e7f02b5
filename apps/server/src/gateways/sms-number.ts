import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js';
import type { Settings } from '../settings';

/** The number to which people text a keyword. A Messaging Service's SID does not give one. */
export function smsNumber(settings: Settings): PhoneNumber | undefined {
  const number = settings.SMS_NUMBER ?? settings.TWILIO_MESSAGE_SENDER;

  return number?.startsWith('+') ? parsePhoneNumberFromString(number) : undefined;
}
