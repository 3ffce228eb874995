import { isSameName, MAX_NAME_LENGTH } from './fieldSchemas';

const SERIAL_SUFFIX_LENGTH = 4;

/** Returns a name such as "Controller 7F3A", from the end of `serial`. */
export function createSerialName(serial: string): string {
  const suffix = serial.replace(/[^a-z\d]/gi, '').slice(-SERIAL_SUFFIX_LENGTH);
  return `Controller ${suffix.toUpperCase()}`.trim();
}

/** Truncates `baseName` to the name limit, and appends a number while it is among `existingNames`. */
export function createUniqueName(baseName: string, existingNames: string[]): string {
  const characters = [...baseName.trim()];
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const stem = characters.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const name = stem.trimEnd() + suffix;
    if (!existingNames.some((existingName) => isSameName(existingName, name))) {
      return name;
    }
  }
}
