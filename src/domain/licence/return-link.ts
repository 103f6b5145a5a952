import { SIGN_IN_ERRORS, type SignInError } from '@parvis/contract/licence/constants';

export type SignInResult = { returnCode: string } | { error: SignInError };

/** `returnLink` is null if the resident closed the browser. */
export function parseReturnLink(returnLink: string | null): SignInResult {
  if (returnLink === null) return { error: 'cancelled' };
  const parameters = new URLSearchParams(/\?[^#]*/.exec(returnLink)?.[0]);
  const returnCode = parameters.get('code');
  if (returnCode) return { returnCode };
  return { error: SIGN_IN_ERRORS.find((error) => error === parameters.get('error')) ?? 'failed' };
}
