import { useRef, useState } from 'react';
import { formStrings } from '../../constants/i18n/forms';
import { exportPdf, type PdfAction } from '../../services/forms/export-pdf';
import type { PdfFile } from '../../services/forms/pdf-files';
import { showToast } from '../../stores/toast-store';
import { logError } from '../../utils/log-error';
import { useServices } from '../use-session';
import { useStrings } from '../use-strings';

interface PdfExport {
  pendingAction: PdfAction | null;
  /** Ignored while another action is pending. A failure is shown as a toast. */
  startExport(action: PdfAction, getFile: () => PdfFile | Promise<PdfFile>): Promise<void>;
}

export function usePdfExport(): PdfExport {
  const services = useServices();
  const { failed } = useStrings(formStrings).pdf;
  const [pendingAction, setPendingAction] = useState<PdfAction | null>(null);
  const isPendingRef = useRef(false);
  return {
    pendingAction,
    async startExport(action, getFile) {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      setPendingAction(action);
      try {
        await exportPdf(services, action, await getFile());
      } catch (error) {
        logError(error);
        showToast(failed, 'error');
      }
      isPendingRef.current = false;
      setPendingAction(null);
    },
  };
}
