import * as yup from 'yup';

import { findHostError, splitHostInput } from '../../domain/addressInput';
import { createNameSchema } from '../../domain/fieldSchemas';
import type { PairingInput } from '../../state/pairing/usePairing';

const MAX_PORT = 65_535;
const MAX_PASSWORD_LENGTH = 64;

export const addressFormSchema = yup.object({
  host: yup
    .string()
    .defined()
    .test('host', (text, { createError }) => {
      const message = findHostError(splitHostInput(text).host);
      return message === null || createError({ message });
    }),
  port: yup
    .string()
    .defined()
    .trim()
    .test(
      'port',
      `Enter a port from 1 to ${MAX_PORT}.`,
      (text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT,
    ),
});

export function createPairFormSchema(existingNames: string[]): yup.ObjectSchema<PairingInput> {
  return yup.object({
    password: yup
      .string()
      .required('Enter the controller’s password.')
      .test(
        'length',
        `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
        (password) => [...password].length <= MAX_PASSWORD_LENGTH,
      ),
    name: createNameSchema(existingNames),
  });
}
