import { formatAddress, isLocalHost, isUnencryptedPublicAddress } from './address';

describe('isLocalHost', () => {
  it.each([
    '192.168.1.50',
    '10.8.0.2',
    '172.16.0.1',
    '172.31.255.254',
    '169.254.3.4',
    '127.0.0.1',
    '100.64.0.1',
    '100.127.255.254',
    'growbox',
    'growbox.local',
    'growbox.lan',
    'growbox.home.arpa',
    'growbox.internal',
  ])('is true for %s', (host) => {
    expect(isLocalHost(host)).toBe(true);
  });

  it.each([
    '203.0.113.7',
    '172.32.0.1',
    '100.128.0.1',
    '192.169.1.50',
    'garden.example.net',
    'growbox.local.example.net',
    '192.168.1.50.example.net',
    'example.nonlocal',
  ])('is false for %s', (host) => {
    expect(isLocalHost(host)).toBe(false);
  });
});

describe('isUnencryptedPublicAddress', () => {
  it.each([
    ['http', 'garden.example.net', true],
    ['https', 'garden.example.net', false],
    ['http', '192.168.1.50', false],
  ] as const)('for %s://%s is %s', (protocol, host, expected) => {
    expect(isUnencryptedPublicAddress({ protocol, host, port: 443 })).toBe(expected);
  });
});

describe('formatAddress', () => {
  it.each([
    ['http', 80, 'growbox'],
    ['http', 443, 'growbox:443'],
    ['https', 443, 'https://growbox'],
    ['https', 80, 'https://growbox:80'],
  ] as const)('formats %s with port %i as %s', (protocol, port, expected) => {
    expect(formatAddress({ protocol, host: 'growbox', port })).toBe(expected);
  });
});
