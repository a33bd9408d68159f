import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** The key for a limit by network address. One IPv6 household has a whole /64. */
export function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}
