import { randomUUID } from 'node:crypto';

export const DESCRIPTION = 'A snowdrift blocks the right lane.';
export const ADDRESS = 'Route du col, Sassenage';

export function createNewReport(overrides = {}) {
  return {
    localId: randomUUID(),
    departmentCode: '38',
    category: 'snow' as const,
    description: DESCRIPTION,
    lat: null,
    lng: null,
    address: ADDRESS,
    photoPath: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createReceipt(receivedAt = new Date().toISOString()) {
  return { serverId: '7C41E09AB2D35F68', status: 'received' as const, receivedAt };
}
