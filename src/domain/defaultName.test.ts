import fc from 'fast-check';

import { createSerialName, createUniqueName } from './defaultName';
import { createNameSchema } from './fieldSchemas';

describe('createSerialName', () => {
  it.each([
    ['GC-2041-7f3a', 'Controller 7F3A'],
    ['a4:cf:12:9b:00:1e', 'Controller 001E'],
    ['::', 'Controller'],
  ])('names %s "%s"', (serial, expected) => {
    expect(createSerialName(serial)).toBe(expected);
  });
});

describe('createUniqueName', () => {
  it('keeps a name that is unused', () => {
    expect(createUniqueName('Main tent', ['Seedlings'])).toBe('Main tent');
  });

  it('appends the first unused number, ignoring letter case', () => {
    expect(createUniqueName('Main tent', ['MAIN TENT', 'main tent 2'])).toBe('Main tent 3');
  });

  it('truncates a long name to fit the number', () => {
    expect(createUniqueName('🌱'.repeat(50), ['🌱'.repeat(40)])).toBe(`${'🌱'.repeat(38)} 2`);
  });

  it('returns a valid name however often the base name repeats', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }), (baseName) => {
        const names: string[] = [];
        while (names.length < 12) {
          const name = createUniqueName(baseName, names);
          expect(createNameSchema(names).isValidSync(name)).toBe(true);
          names.push(name);
        }
      }),
    );
  });
});
