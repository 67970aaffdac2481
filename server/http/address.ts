import ipaddr from 'ipaddr.js';

/**
 * Returns an IPv4 address, or the /64 network that an IPv6 subscriber holds.
 */
export function normalizeAddress(forwardedAddress = ''): string {
  // Some proxies append the client's port: `192.0.2.1:4711`,
  // `[2001:db8::1]:4711`.
  const text = forwardedAddress.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
  if (!ipaddr.isValid(text)) {
    return 'unknown';
  }
  const address = ipaddr.process(text);
  return address instanceof ipaddr.IPv6
    ? new ipaddr.IPv6(address.parts.fill(0, 4)).toString()
    : address.toString();
}

export function isLoopbackHost(host: string): boolean {
  const text = host.replace(/^\[(.*)\]$/, '$1');
  return (
    text === 'localhost' ||
    (ipaddr.isValid(text) && ipaddr.process(text).range() === 'loopback')
  );
}
