import type { FastifyRequest } from 'fastify';
import type { UserLanguage } from '../db/tables';

/** For a page whose reader we don't know. Browsers list the preferred language first. */
export function browserLanguageOf({ headers }: FastifyRequest): UserLanguage {
  return /^es\b/i.test(headers['accept-language'] ?? '') ? 'es' : 'en';
}
