import { normalizeIP } from '@fastify/rate-limit';
import { hashWithKey } from '../../../auth/tokens';
import type { Context } from '../../../context';

/** One subscriber can have every IPv6 address under a prefix of this length. */
const ipv6PrefixBits = 48;

export function hashNetwork({ settings }: Context, ip: string): string {
  return hashWithKey(settings.SECRET_KEY, `network ${normalizeIP(ip, ipv6PrefixBits)}`);
}
