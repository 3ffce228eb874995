import * as yup from 'yup';

import type { ControllerAddress } from '../domain/controller';
import type { Fetch } from '../platform/fetch';
import { runWithDeadline } from './deadline';
import { sendHttpRequest } from './http';
import { lenientText, parseBody, requiredId, requiredText } from './schemaFields';

export interface LoginResult {
  token: string;
  serial: string;
  firmwareVersion: string;
}

const loginSchema = yup.object({
  // The token goes into a header, so it must be printable ASCII.
  token: requiredText.matches(/^[!-~]+$/),
  serial: requiredId,
  fw: lenientText,
});

/** A wrong password rejects with the `unauthorized` failure. */
export async function requestLogin(
  fetch: Fetch,
  address: ControllerAddress,
  password: string,
): Promise<LoginResult> {
  const body = await runWithDeadline((signal) =>
    sendHttpRequest({ method: 'POST', path: 'login', body: { password } }, { fetch, address, signal }),
  );
  const { token, serial, fw } = parseBody(loginSchema.required(), body);
  return { token, serial, firmwareVersion: fw };
}
