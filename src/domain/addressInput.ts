import ipaddr from 'ipaddr.js';

import { DEFAULT_PORTS } from './address';
import type { ControllerAddress } from './controller';

const MAX_HOSTNAME_LENGTH = 253;
const HOSTNAME_LABEL_PATTERN = /^[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/;
/** URL parsers read a host whose last label is a decimal, octal or hexadecimal number as an IPv4 address. */
const NUMERIC_ENDING_PATTERN = /(^|\.)(\d+|0x[\da-f]*)$/;
const NON_HOST_IP_RANGES = ['unspecified', 'broadcast', 'multicast'];

interface HostInput extends Pick<ControllerAddress, 'protocol' | 'host'> {
  /** The digits after the host's colon, or null without any. */
  portText: string | null;
}

/**
 * Splits a host, `host:port` or URL, and drops the URL's path. Anything that it does not recognize stays in
 * `host`, where `findHostError` rejects it.
 */
export function splitHostInput(text: string): HostInput {
  const normalizedText = text
    .toLowerCase()
    .split(/([.:/])/)
    .map((part) => part.trim())
    .join('');
  const location = normalizedText.replace(/^https?:\/\//, '');
  const [authority = ''] = location.split(/[?#]|(?<![:/])\//, 1);
  const [, host = authority, portText] = /^([^:]*?)\.?(?::(\d*))?$/.exec(authority) ?? [];
  return {
    protocol: normalizedText.startsWith('https://') ? 'https' : 'http',
    host,
    portText: portText || null,
  };
}

function findIpAddressError(host: string): string | null {
  if (/(^|\.)0\d/.test(host)) {
    return 'Leave out leading zeros: 192.168.1.10, not 192.168.001.010.';
  }
  if (!ipaddr.IPv4.isValidFourPartDecimal(host)) {
    return 'An IP address has four numbers from 0 to 255, like 192.168.1.50.';
  }
  const isHostAddress = !NON_HOST_IP_RANGES.includes(ipaddr.IPv4.parse(host).range());
  return isHostAddress ? null : 'No controller can have this IP address.';
}

/** Returns the message for a `host` that is neither an IPv4 address nor a lowercase hostname, otherwise null. */
export function findHostError(host: string): string | null {
  if (host === '') {
    return 'Enter an IP address or hostname.';
  }
  if (host.length > MAX_HOSTNAME_LENGTH) {
    return `Use at most ${MAX_HOSTNAME_LENGTH} characters.`;
  }
  if (host.includes('://')) {
    return 'A link must start with http:// or https://.';
  }
  if (host.includes('@')) {
    return 'Leave out the @ and everything before it.';
  }
  if (host.startsWith('[') || host.includes('::')) {
    return 'IPv6 addresses aren’t supported. Use the IPv4 address or hostname.';
  }
  if (!host.split('.').every((label) => HOSTNAME_LABEL_PATTERN.test(label))) {
    return 'Use an IP address like 192.168.1.50, or a hostname like growbox.local.';
  }
  return NUMERIC_ENDING_PATTERN.test(host) ? findIpAddressError(host) : null;
}

/**
 * Returns the port field's text after the host field changes from `previousHostText` to `hostText`. A port in
 * `hostText` always wins. The protocol's default port replaces only a port that `previousHostText` implied.
 */
export function derivePortText(portText: string, previousHostText: string, hostText: string): string {
  const previousInput = splitHostInput(previousHostText);
  const input = splitHostInput(hostText);
  const isPortImplied = portText === (previousInput.portText ?? `${DEFAULT_PORTS[previousInput.protocol]}`);
  return input.portText ?? (isPortImplied ? `${DEFAULT_PORTS[input.protocol]}` : portText);
}
