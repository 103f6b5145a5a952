import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../storage/database';
import {
  listChecklists,
  saveChecklist,
  type ChecklistState,
} from '../storage/procedures/checklists';

export type ChecklistChanges = Partial<Pick<ChecklistState, 'doneDocs' | 'caseAnswers'>>;

interface ChecklistStoreState {
  checklists: Record<string, ChecklistState | undefined>;
  /** The state changes at once, and changes back if the write fails. */
  updateChecklist(procedureId: string, changes: ChecklistChanges): Promise<void>;
}

export type ChecklistStore = StoreApi<ChecklistStoreState>;

export async function createChecklistStore(database: Database): Promise<ChecklistStore> {
  const rows = await listChecklists(database);
  const saved: ChecklistStoreState['checklists'] = Object.fromEntries(
    rows.map((checklist) => [checklist.procedureId, checklist]),
  );

  return createStore<ChecklistStoreState>((setState, getState) => ({
    checklists: { ...saved },
    async updateChecklist(procedureId, changes) {
      const setChecklist = (checklist: ChecklistState | undefined): void =>
        setState(({ checklists }) => ({ checklists: { ...checklists, [procedureId]: checklist } }));
      const next: ChecklistState = {
        procedureId,
        doneDocs: [],
        caseAnswers: {},
        ...getState().checklists[procedureId],
        ...changes,
        updatedAt: new Date().toISOString(),
      };
      setChecklist(next);
      try {
        await saveChecklist(database, next);
        saved[procedureId] = next;
      } catch (error) {
        if (getState().checklists[procedureId] === next) setChecklist(saved[procedureId]);
        throw error;
      }
    },
  }));
}
