import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  kind: 'success' | 'error' | 'info';
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export function showToast(text: string, kind: ToastMessage['kind'] = 'success'): void {
  useToastStore.setState({ toast: { text, kind } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
