import { createStore, type StoreApi } from 'zustand/vanilla';

export type ToastState = {
  /** Increments with each toast, so that a repeated message restarts its timer. */
  toastId: number;
  message: string;
  isVisible: boolean;
  showToast(message: string): void;
  hideToast(): void;
};

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toastId: 0,
    message: '',
    isVisible: false,
    showToast: (message) =>
      set((state) => ({ message, isVisible: true, toastId: state.toastId + 1 })),
    hideToast: () => set({ isVisible: false }),
  }));
}
