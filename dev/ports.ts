/** Shifts every port, so that two checkouts can run side by side. */
const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const PORTS = {
  console: 4010 + PORT_OFFSET,
  smtp: 4011 + PORT_OFFSET,
  feeds: 4012 + PORT_OFFSET,
  push: 4013 + PORT_OFFSET,
  identity: 4014 + PORT_OFFSET,
  registry: 4015 + PORT_OFFSET,
  emulatorHub: 4020 + PORT_OFFSET,
  emulatorLogging: 4021 + PORT_OFFSET,
  firestoreWebSocket: 4022 + PORT_OFFSET,
  eventarc: 4023 + PORT_OFFSET,
  tasks: 4024 + PORT_OFFSET,
  functions: 5001 + PORT_OFFSET,
  firestore: 8080 + PORT_OFFSET,
  metro: 8081 + PORT_OFFSET,
  auth: 9099 + PORT_OFFSET,
};

export const PROJECT_ID = 'demo-parvis';
export const LOOPBACK_HOST = '127.0.0.1';

/** The prefix of every emulated function's address. */
export function getFunctionsUrl(host = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/europe-west1`;
}
