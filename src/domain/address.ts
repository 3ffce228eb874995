import ipaddr from 'ipaddr.js';

import type { ControllerAddress } from './controller';

export const DEFAULT_PORTS = { http: 80, https: 443 } as const;

/** VPNs such as Tailscale use the carrier-grade NAT range, 100.64.0.0/10. */
const LOCAL_IP_RANGES = ['private', 'loopback', 'linkLocal', 'carrierGradeNat'];

/** Suffixes that the public DNS does not delegate. */
const LOCAL_DOMAIN_PATTERN = /\.(local|lan|home|home\.arpa|internal|localdomain)$/;

/** Returns whether `host` is on a LAN or VPN, as opposed to the internet. */
export function isLocalHost(host: string): boolean {
  if (ipaddr.IPv4.isValid(host)) {
    return LOCAL_IP_RANGES.includes(ipaddr.IPv4.parse(host).range());
  }
  return !host.includes('.') || LOCAL_DOMAIN_PATTERN.test(host);
}

/** Returns whether requests to the address would cross the internet without TLS. */
export function isUnencryptedPublicAddress({ protocol, host }: ControllerAddress): boolean {
  return protocol === 'http' && !isLocalHost(host);
}

/** Omits the port, and the protocol unless it is `https`. */
export function formatHost({ protocol, host }: Pick<ControllerAddress, 'protocol' | 'host'>): string {
  return protocol === 'https' ? `https://${host}` : host;
}

/** Omits the protocol unless it is `https`, and the port when it is that protocol's default. */
export function formatAddress(address: ControllerAddress): string {
  const host = formatHost(address);
  return address.port === DEFAULT_PORTS[address.protocol] ? host : `${host}:${address.port}`;
}
