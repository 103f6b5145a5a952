import { INSTALLATION_TOKEN_HEADER } from '@parvis/contract/http';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { computeSha256 } from '../shared/hash';
import { HttpError } from './errors';

const IPV6_PREFIX_PART_COUNT = 4;

/** The subjects of a request's rate limits. */
export interface Client {
  ownerId: string;
  network: string;
}

/** The SHA-256 of the installation token, or null if the request has none. */
export function findOwnerId(request: Request): string | null {
  const token = request.get(INSTALLATION_TOKEN_HEADER);
  return token && /^[0-9a-f]{64}$/i.test(token) ? computeSha256(token.toLowerCase()) : null;
}

export function requireOwnerId(request: Request): string {
  const ownerId = findOwnerId(request);
  if (ownerId) return ownerId;
  const message = `${INSTALLATION_TOKEN_HEADER} must be 64 hexadecimal characters`;
  throw new HttpError(401, 'invalid_installation_token', message);
}

/**
 * The client's IPv4 address or IPv6 /64 prefix. Google's front end appends the peer address to
 * `X-Forwarded-For`; every earlier entry is client-controlled.
 */
export function getClientNetwork(request: Request): string {
  const peerAddress =
    request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? request.socket.remoteAddress;
  if (!peerAddress || !ipaddr.isValid(peerAddress)) return 'unknown';
  const address = ipaddr.process(peerAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : address.toString();
}

export function requireClient(request: Request): Client {
  return { ownerId: requireOwnerId(request), network: getClientNetwork(request) };
}
