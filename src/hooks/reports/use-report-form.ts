import { zodResolver } from '@hookform/resolvers/zod';
import { reportContentSchema, type ReportContent } from '@parvis/contract/reports/schema';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { commonStrings } from '../../constants/i18n/common';
import type { ReportDraft } from '../../domain/reports/report';
import type { Photo, PhotoResult, PhotoSource } from '../../services/device/photos';
import { discardDraft, storeDraft, submitDraft } from '../../services/reports/drafts';
import { savePhotoFile } from '../../services/reports/photo-files';
import { getReportRuntime, invalidateReports } from '../../services/reports/report-runtime';
import { showToast } from '../../stores/toast-store';
import { logError } from '../../utils/log-error';
import { useDepartment } from '../departments/use-departments';
import { useSession } from '../use-session';
import { useStrings } from '../use-strings';

export type ReportFormMethods = UseFormReturn<ReportDraft, unknown, ReportContent>;

interface ReportFormActions {
  form: ReportFormMethods;
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  attachPhoto(photo: Photo): Promise<void>;
  /** Each resolves to whether it succeeded, and shows a failure as a toast. */
  submitReport(content: ReportContent): Promise<boolean>;
  discardForm(): Promise<boolean>;
}

/** The first stage only types the input: a draft also holds incomplete values. */
const resolver = zodResolver(z.preprocess((draft: ReportDraft) => draft, reportContentSchema));

/** Saves every change as the draft `key`, until it is submitted or discarded. */
export function useReportForm(key: string, initialDraft: ReportDraft): ReportFormActions {
  const session = useSession();
  const department = useDepartment();
  const { saveFailed } = useStrings(commonStrings);
  const form = useForm({ defaultValues: initialDraft, resolver, shouldFocusError: false });
  const isFinishedRef = useRef(false);

  function showSaveError(error: unknown): void {
    logError(error);
    if (!session.signal.aborted) showToast(saveFailed, 'error');
  }

  async function saveValues(): Promise<void> {
    if (!isFinishedRef.current)
      await storeDraft(session, key, form.getValues()).catch(showSaveError);
  }

  const handleChange = useEffectEvent(() => void saveValues());
  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: () => handleChange(),
    });
    return () => {
      unsubscribe();
      void invalidateReports(session);
    };
  }, [form, session]);

  async function finishDraft(task: () => Promise<void>): Promise<boolean> {
    if (isFinishedRef.current) return false;
    isFinishedRef.current = true;
    try {
      await task();
      await invalidateReports(session);
      return true;
    } catch (error) {
      isFinishedRef.current = false;
      showSaveError(error);
      return false;
    }
  }

  return {
    form,
    async pickPhoto(source) {
      form.setValue('isPickerOpen', true);
      try {
        // Awaited, because the system may kill the app as soon as the camera is in front.
        await saveValues();
        return await session.services.photos.pickPhoto(source);
      } finally {
        form.setValue('isPickerOpen', false);
        // Saved here too, because the subscription ends if the resident has left the form meanwhile.
        await saveValues();
      }
    },
    attachPhoto: (photo) =>
      savePhotoFile(session, photo).then((path) => form.setValue('photoPath', path), showSaveError),
    submitReport: (content) =>
      finishDraft(async () => {
        const { localId, photoPath } = form.getValues();
        const createdAt = new Date().toISOString();
        const departmentCode = department.code;
        await submitDraft(session, key, {
          ...content,
          localId,
          photoPath,
          departmentCode,
          createdAt,
        });
        void getReportRuntime(session).sender.sendQueue();
      }),
    discardForm: () => finishDraft(() => discardDraft(session, key)),
  };
}
