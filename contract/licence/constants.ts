export const MAX_POINTS = 12;

export const EXAM_RESULTS = ['passed', 'failed', 'pending'] as const;

/** In chronological order. */
export const PRODUCTION_STATUSES = ['ordered', 'in_production', 'shipped', 'available'] as const;

/** The deep link that ends a sign-in. It matches no screen, so opening it navigates nowhere. */
export const APP_RETURN_URL = 'parvis://sign-in-return';

/** The values of the `error` parameter of a return link. */
export const SIGN_IN_ERRORS = ['cancelled', 'timeout', 'failed'] as const;

export type ExamResult = (typeof EXAM_RESULTS)[number];
export type ProductionStatus = (typeof PRODUCTION_STATUSES)[number];
export type SignInError = (typeof SIGN_IN_ERRORS)[number];
