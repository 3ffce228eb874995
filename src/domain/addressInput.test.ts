import fc from 'fast-check';

import { DEFAULT_PORTS, formatAddress } from './address';
import { derivePortText, findHostError, splitHostInput } from './addressInput';

function findInputError(text: string): string | null {
  return findHostError(splitHostInput(text).host);
}

const URL_FRAGMENTS = [
  'http://',
  'HTTPS://',
  ...'.:/\\@?#%[]- \n',
  '0',
  '1',
  '010',
  '255',
  '0x7f',
  'a',
  'ä',
  '。',
];
const inputText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...URL_FRAGMENTS), maxLength: 8 }),
  fc.ipV4Extended(),
  fc.webUrl({ authoritySettings: { withIPv4Extended: true, withUserInfo: true, withPort: true } }),
);

describe('splitHostInput', () => {
  it.each([
    ['192.168.1.50', 'http', '192.168.1.50', null],
    ['192.168.1.50:8080', 'http', '192.168.1.50', '8080'],
    ['192.168.1.50:', 'http', '192.168.1.50', null],
    [' 192. 168. 1. 50 : 8080\n', 'http', '192.168.1.50', '8080'],
    ['GrowBox.Local.', 'http', 'growbox.local', null],
    ['http://growbox.local/', 'http', 'growbox.local', null],
    ['http://growbox.local?next=a:1', 'http', 'growbox.local', null],
    ['HTTPS://Garden.example.net', 'https', 'garden.example.net', null],
    ['https://garden.example.net:8443/login#top', 'https', 'garden.example.net', '8443'],
  ])('splits %j', (text, protocol, host, portText) => {
    expect(splitHostInput(text)).toEqual({ protocol, host, portText });
  });

  it('reads back a formatted address', () => {
    const addresses = fc.record({
      protocol: fc.constantFrom('http' as const, 'https' as const),
      host: fc.oneof(fc.ipV4(), fc.domain()),
      port: fc.oneof(fc.constantFrom(80, 443), fc.integer({ min: 1, max: 65_535 })),
    });
    fc.assert(
      fc.property(addresses, (address) => {
        const { protocol, host, portText } = splitHostInput(formatAddress(address));
        expect({ protocol, host, port: Number(portText ?? DEFAULT_PORTS[protocol]) }).toEqual(address);
      }),
    );
  });
});

describe('findHostError', () => {
  it.each(['192.168.1.50', '10.0.0.100', 'growbox', 'tent-2.local', '3tents.example.net', 'a'.repeat(63)])(
    'accepts %s',
    (text) => {
      expect(findInputError(text)).toBeNull();
    },
  );

  it.each([
    [' ', /Enter an IP address/],
    ['http://', /Enter an IP address/],
    ['192.168.001.010', /leading zeros/],
    ['999.1.1.1', /four numbers/],
    ['192.168.1', /four numbers/],
    ['3232235826', /four numbers/],
    ['0x7f.0.0.1', /four numbers/],
    ['0xc0a80132', /four numbers/],
    ['0.0.0.0', /No controller/],
    ['224.0.0.251', /No controller/],
    ['user@growbox', /@/],
    ['http://192.168.1.50:80@example.net', /@/],
    ['ftp://growbox', /http:\/\/ or https:\/\//],
    ['fe80::1', /IPv6/],
    ['http://[fd00::1]:80', /IPv6/],
    ['grow box', /hostname like/],
    ['192,168,1,50', /hostname like/],
    ['growbox..local', /hostname like/],
    ['-growbox', /hostname like/],
    ['growbox:http', /hostname like/],
    ['growbox\\example.net', /hostname like/],
    ['gewächshaus.local', /hostname like/],
    ['a'.repeat(64), /hostname like/],
    ['a.'.repeat(127) + 'a', /at most 253/],
  ])('rejects %j', (text, expectedMessage) => {
    expect(findInputError(text)).toMatch(expectedMessage);
  });

  it('never throws on arbitrary text', () => {
    fc.assert(
      fc.property(inputText, (text) => {
        expect(() => findInputError(text)).not.toThrow();
      }),
    );
  });

  it('accepts only a host that a URL parser leaves unchanged', () => {
    fc.assert(
      fc.property(inputText, (text) => {
        const { host } = splitHostInput(text);
        fc.pre(findHostError(host) === null);
        expect(new URL(`http://${host}:81/api/login`).origin).toBe(`http://${host}:81`);
      }),
      { numRuns: 500 },
    );
  });
});

describe('derivePortText', () => {
  it.each([
    ['takes the port of the host text', '81', '', 'growbox:8080', '8080'],
    ['changes the default port with the protocol', '80', '', 'https://growbox', '443'],
    ['restores the default when the port leaves the host text', '8', 'growbox:8', 'growbox:', '80'],
    ['keeps a typed port when the protocol changes', '8443', 'growbox', 'https://growbox', '8443'],
  ])('%s', (_title, portText, previousHostText, hostText, expected) => {
    expect(derivePortText(portText, previousHostText, hostText)).toBe(expected);
  });
});
