import {
  PROCEDURE_CATEGORIES,
  type ProcedureCategory,
} from '@parvis/contract/procedures/constants';
import type { Procedure } from '@parvis/contract/procedures/schema';

export type ProcedureListItem =
  | { type: 'header'; category: ProcedureCategory }
  | { type: 'procedure'; procedure: Procedure; isFirst: boolean; isLast: boolean };

export function createProcedureItems(procedures: Procedure[]): ProcedureListItem[] {
  return procedures.map((procedure, index) => ({
    type: 'procedure',
    procedure,
    isFirst: index === 0,
    isLast: index === procedures.length - 1,
  }));
}

/** A header and its procedures for each category that has any. */
export function groupByCategory(procedures: Procedure[]): ProcedureListItem[] {
  return PROCEDURE_CATEGORIES.flatMap((category) => {
    const items = createProcedureItems(procedures.filter((item) => item.category === category));
    return items.length > 0 ? [{ type: 'header', category }, ...items] : [];
  });
}
