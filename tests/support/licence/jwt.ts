export function readClaims(jwt) {
  return JSON.parse(Buffer.from(jwt.split('.')[1], 'base64url').toString());
}

/** Retains the header and the signature. */
export function replaceClaims(jwt, changes) {
  const [header, , signature] = jwt.split('.');
  const payload = Buffer.from(JSON.stringify({ ...readClaims(jwt), ...changes }));
  return [header, payload.toString('base64url'), signature].join('.');
}
