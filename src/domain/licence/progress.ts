import {
  MAX_POINTS,
  PRODUCTION_STATUSES,
  type ExamResult,
  type ProductionStatus,
} from '@parvis/contract/licence/constants';
import type { LicenceStatus } from '@parvis/contract/licence/schema';

/** The balance at which the ministry sends its warning letter, 48 M. */
const LOW_BALANCE_POINTS = 6;

export type BalanceLevel = 'full' | 'reduced' | 'low' | 'zero';

export type LicenceStage = ProductionStatus | ExamResult | 'registered';

export function getBalanceLevel(points: number): BalanceLevel {
  if (points === 0) return 'zero';
  if (points <= LOW_BALANCE_POINTS) return 'low';
  return points < MAX_POINTS ? 'reduced' : 'full';
}

/** The latest thing that happened to a file, which decides what the resident does next. */
export function getLicenceStage({ examResult, productionStatus }: LicenceStatus): LicenceStage {
  // A holder who sits another category has a past production and a current exam.
  if (examResult === 'pending' || examResult === 'failed') return examResult;
  return productionStatus ?? examResult ?? 'registered';
}

/** Empty if there is nothing to produce yet. */
export function listProductionSteps({
  examResult,
  productionStatus,
}: LicenceStatus): { status: ProductionStatus; isDone: boolean }[] {
  if (!productionStatus && examResult !== 'passed') return [];
  const currentIndex = productionStatus ? PRODUCTION_STATUSES.indexOf(productionStatus) : -1;
  return PRODUCTION_STATUSES.map((status, index) => ({ status, isDone: index <= currentIndex }));
}
