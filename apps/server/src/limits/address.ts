import ipaddr from 'ipaddr.js';

/** A home gets a /64 at least, often a /56, and a /48 is free for the asking. */
const IPV6_PREFIXES = [64, 56, 48];

/** The networks that an address is counted under, narrowest first. */
export function networksOf(address: string): [string, ...string[]] {
  // Some proxies forward the caller's port as well.
  const bare = address.replace(/^\[(.+)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!ipaddr.isValid(bare)) return ['unknown'];
  const parsed = ipaddr.process(bare);
  if (parsed.kind() === 'ipv4') return [parsed.toString()];
  const hex = Buffer.from(parsed.toByteArray()).toString('hex');
  return IPV6_PREFIXES.map((bits) => `${hex.slice(0, bits / 4)}/${bits}`) as [string];
}
