import { getClientKey } from './clientKey';

function getDirectKey(socketAddress: string, forwardedFor?: string): string {
  return getClientKey({ socketAddress, forwardedFor, trustedProxyCount: 0 });
}

it('does not contain the address', () => {
  expect(getDirectKey('192.0.2.1')).toMatch(/^[\w-]{43}$/);
});

it('ignores X-Forwarded-For when no proxy is trusted', () => {
  expect(getDirectKey('192.0.2.1', '192.0.2.9')).toBe(getDirectKey('192.0.2.1'));
});

it('uses the address that the trusted proxy appended', () => {
  const key = getClientKey({
    socketAddress: '127.0.0.1',
    forwardedFor: '192.0.2.9, 192.0.2.1',
    trustedProxyCount: 1,
  });

  expect(key).toBe(getDirectKey('192.0.2.1'));
});

it('gives one key to the addresses of an IPv6 /64', () => {
  expect(getDirectKey('2001:db8:0:1::1')).toBe(getDirectKey('2001:db8:0:1:ffff::2'));
});

it('separates IPv6 prefixes', () => {
  expect(getDirectKey('2001:db8:0:1::1')).not.toBe(getDirectKey('2001:db8:0:2::1'));
});

it('reads an IPv4-mapped address as IPv4', () => {
  expect(getDirectKey('::ffff:192.0.2.1')).toBe(getDirectKey('192.0.2.1'));
});
