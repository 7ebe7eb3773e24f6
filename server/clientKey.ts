import { createHmac, randomBytes } from 'node:crypto';
import { isIPv6 } from 'node:net';

import {
  convertIPv4BinaryToString,
  convertIPv4MappedIPv6ToIPv4,
  convertIPv6ToBinary,
  isIPv4MappedIPv6,
} from 'hono/utils/ipaddr';

/** Never persisted, so a key cannot be traced to an address once the process has exited. */
const HASH_SECRET = randomBytes(32);
const IPV6_INTERFACE_BIT_COUNT = 64n;

interface RequestOrigin {
  socketAddress: string;
  forwardedFor: string | undefined;
  trustedProxyCount: number;
}

/** Each proxy appends its peer's address. Entries before those are written by the client. */
function getClientAddress(origin: RequestOrigin): string {
  const addresses = [...(origin.forwardedFor?.split(',') ?? []), origin.socketAddress];
  return addresses.at(-1 - origin.trustedProxyCount)?.trim() ?? origin.socketAddress;
}

/** An IPv6 client controls a whole /64, so its prefix identifies it. */
function getClientNetwork(address: string): string {
  if (!isIPv6(address)) return address;
  const bits = convertIPv6ToBinary(address);
  return isIPv4MappedIPv6(bits)
    ? convertIPv4BinaryToString(convertIPv4MappedIPv6ToIPv4(bits))
    : (bits >> IPV6_INTERFACE_BIT_COUNT).toString(16);
}

/** Returns the rate limit key of a request's sender: a keyed hash of its network address. */
export function getClientKey(origin: RequestOrigin): string {
  const network = getClientNetwork(getClientAddress(origin));
  return createHmac('sha256', HASH_SECRET).update(network).digest('base64url');
}
