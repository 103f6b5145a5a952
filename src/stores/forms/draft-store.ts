import type { FormValues } from '@parvis/contract/forms/definition';
import { createStore, type StoreApi } from 'zustand';
import type { FormDraft } from '../../domain/forms/drafts';
import type { SqlExecutor } from '../../storage/database';
import { saveDraft } from '../../storage/forms/drafts';
import { reportError } from '../../utils/report-error';

interface DraftStoreState {
  draft: FormDraft;
  /** `untouched` is a new form, which has no row until something is typed. */
  saveStatus: 'untouched' | 'saved' | 'failed';
  updateFields(changes: FormValues): void;
  openStep(stepId: string): void;
  /** Writes the whole draft, so it also makes up for earlier failures. */
  save(): void;
}

export type DraftStore = StoreApi<DraftStoreState>;

/** The draft being edited. Each change is written at once: the system may end the app any time. */
export function createDraftStore(
  database: SqlExecutor,
  initialState: Pick<DraftStoreState, 'draft' | 'saveStatus'>,
): DraftStore {
  return createStore<DraftStoreState>((setState, getState) => ({
    ...initialState,
    updateFields(changes) {
      const { draft, save } = getState();
      if (Object.entries(changes).every(([id, value]) => draft.fields[id] === value)) return;
      const fields = { ...draft.fields, ...changes };
      setState({ draft: { ...draft, fields, updatedAt: new Date().toISOString() } });
      save();
    },
    openStep(stepId) {
      setState(({ draft }) => ({ draft: { ...draft, stepId } }));
      getState().save();
    },
    save() {
      saveDraft(database, getState().draft).then(
        () => setState({ saveStatus: 'saved' }),
        (error: unknown) => {
          reportError(error);
          setState({ saveStatus: 'failed' });
        },
      );
    },
  }));
}
