import type { FormDefinition, FormValues } from '@parvis/contract/forms/definition';
import { createStore, type StoreApi } from 'zustand';
import {
  findIncompleteSection,
  getStepIndex,
  listStepIds,
  REVIEW_STEP_ID,
  type FormDraft,
} from '../../domain/forms/drafts';
import type { SqlExecutor } from '../../storage/database';
import { saveDraft } from '../../storage/forms/drafts';
import { logError } from '../../utils/log-error';

interface DraftStoreState {
  draft: FormDraft;
  /** `untouched` is a new form, which has no row until something is typed. */
  saveStatus: 'untouched' | 'saved' | 'failed';
  updateFields(changes: FormValues): void;
  /** Opens a section from the review, which the next and previous steps then lead back to. */
  reviseSection(sectionId: string): void;
  openNextStep(): void;
  /** Returns false on the first step, and on the review of a draft that opened there. */
  openPreviousStep(): boolean;
  /** Writes the whole draft, so it also retries failed writes. */
  persistDraft(): void;
}

export type DraftStore = StoreApi<DraftStoreState>;

/** The draft being edited. Each change is written at once: the system may end the app any time. */
export function createDraftStore(
  database: SqlExecutor,
  definition: FormDefinition,
  initialState: Pick<DraftStoreState, 'draft' | 'saveStatus'>,
): DraftStore {
  return createStore<DraftStoreState>((setState, getState) => {
    let isRevising = false;
    // Going back from a finished draft leaves the form: each earlier step would be saved.
    const isFinishedOnOpen = initialState.draft.stepId === REVIEW_STEP_ID;

    function persistDraft(): void {
      saveDraft(database, getState().draft).then(
        () => setState({ saveStatus: 'saved' }),
        (error: unknown) => {
          logError(error);
          setState({ saveStatus: 'failed' });
        },
      );
    }

    function findAdjacentStepId(offset: 1 | -1): string | undefined {
      const { draft } = getState();
      return listStepIds(definition, draft.fields)[getStepIndex(definition, draft) + offset];
    }

    function openStep(stepId: string): void {
      if (stepId === REVIEW_STEP_ID) isRevising = false;
      setState(({ draft }) => ({ draft: { ...draft, stepId } }));
      persistDraft();
    }

    return {
      ...initialState,
      persistDraft,
      updateFields(changes) {
        const { draft } = getState();
        if (Object.entries(changes).every(([id, value]) => draft.fields[id] === value)) return;
        const fields = { ...draft.fields, ...changes };
        setState({ draft: { ...draft, fields, updatedAt: new Date().toISOString() } });
        persistDraft();
      },
      reviseSection(sectionId) {
        isRevising = true;
        openStep(sectionId);
      },
      openNextStep() {
        const stepId = isRevising
          ? findIncompleteSection(definition, getState().draft.fields, new Date())?.id
          : findAdjacentStepId(1);
        openStep(stepId ?? REVIEW_STEP_ID);
      },
      openPreviousStep() {
        if (isFinishedOnOpen && getState().draft.stepId === REVIEW_STEP_ID) return false;
        const stepId = isRevising ? REVIEW_STEP_ID : findAdjacentStepId(-1);
        if (stepId) openStep(stepId);
        return stepId !== undefined;
      },
    };
  });
}
