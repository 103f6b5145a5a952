import type { Condition } from '@parvis/contract/procedures/schema';

export const FIRST_CARD: Condition = { request: ['first', 'status_change'] };
export const RENEWAL: Condition = { request: ['visa_end', 'renewal'] };

export const SPOUSE: Condition = { ground: ['spouse'] };
export const PARENT: Condition = { ground: ['parent'] };
export const PERSONAL_TIES: Condition = { ground: ['personal_ties'] };
export const REUNIFICATION: Condition = { ground: ['reunification'] };
export const ARRIVED_AS_CHILD: Condition = { ground: ['arrived_as_child'] };
export const BORN_IN_FRANCE: Condition = { ground: ['born_in_france'] };
export const CHILD_WELFARE: Condition = { ground: ['child_welfare'] };
export const PROTECTION_ORDER: Condition = { ground: ['protection_order'] };
export const EXCEPTIONAL: Condition = { ground: ['exceptional'] };

/** The grounds that are submitted at the counter. All others are submitted online. */
export const COUNTER_GROUNDS: Condition[] = [PERSONAL_TIES, ARRIVED_AS_CHILD, EXCEPTIONAL];
