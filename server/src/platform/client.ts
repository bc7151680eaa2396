import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Whom a per-client limit counts: an IPv4 address, or an IPv6 /64, since one home or phone has all of one. */
export function clientOf({ ip = 'unknown' }: Pick<Request, 'ip'>): string {
  if (!ip.includes(':') || !ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return `${address.toNormalizedString().split(':', 4).join(':')}::/64`;
}
