export function createAlert(overrides = {}) {
  return {
    id: 'snow',
    departmentCode: '38',
    category: 'weather',
    severity: 'orange',
    hazard: 'snow',
    title: 'Neige en Vercors',
    body: 'De 20 à 30 cm de neige sont attendus.',
    area: 'Vercors',
    advice: [],
    startsAt: '2027-01-11T05:00:00.000Z',
    endsAt: '2027-01-11T17:00:00.000Z',
    updatedAt: '2026-11-01T00:00:00.000Z',
    ...overrides,
  };
}

/** What the push channel hands to the app for `alert`. */
export function createPushMessage({ id, departmentCode, category, severity, title, body }) {
  const url = `parvis://alerts/${id}`;
  return { title, body, data: { alertId: id, departmentCode, category, severity, url } };
}
