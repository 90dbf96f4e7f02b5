import type { ChannelFault } from './outcome';

export const optedOutCode = 21610;

const throttlingCodes = new Set([
  20429, // Too many requests
  21611, // The sender's queue is full
  30001, // The same, reported later
  30022, // The campaign's rate is exceeded
]);

const codesOfOurAccount = new Set([
  20003, // Wrong credentials
  20005, // The account is not active
  21212, // From is not a valid number
  21606, // From cannot send messages
  21608, // A trial account may text only verified numbers
  21609, // PUBLIC_URL is no good for status callbacks
  21659, // From is not a Twilio number
  21660, // From is another account's
  21661, // From cannot send SMS
  21663, // From is wrongly routed
  21701, // The Messaging Service does not exist
  21702, // The Messaging Service is not available
  21704, // The Messaging Service has no numbers
  21705, // The Messaging Service is invalid
  30002, // The account is suspended
  30032, // The toll-free number is not verified
  30033, // The campaign is suspended
  30034, // The number is not registered
]);

/** Undefined for a code that is not known to concern every text. */
export function channelFaultOfTwilioCode(code: number): ChannelFault | undefined {
  const reason = `Twilio ${code}`;

  if (throttlingCodes.has(code)) return { status: 'unavailable', cause: 'throttled', reason };
  if (!codesOfOurAccount.has(code)) return undefined;

  return { status: 'unavailable', cause: 'rejected', reason, isCertain: true };
}
