import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
  /** Called when the toast times out or is replaced, and so not when its action is pressed. */
  onExpire?: () => void;
  /** A toast replaces the previous one of its channel. Toasts of other channels stay. */
  channel?: string;
}

export type VisibleToast = Toast & { id: number };

interface ToastState {
  toasts: VisibleToast[];
  showToast: (toast: Toast) => void;
  dismissToast: (id: number) => void;
  expireToast: (id: number) => void;
}

export function createToastStore() {
  let nextId = 1;
  return createStore<ToastState>((set, get) => ({
    toasts: [],
    showToast(toast) {
      const replacedToast = get().toasts.find(({ channel }) => channel === toast.channel);
      if (replacedToast) get().expireToast(replacedToast.id);
      set({ toasts: [...get().toasts, { ...toast, id: nextId++ }] });
    },
    dismissToast: (id) => set({ toasts: get().toasts.filter((toast) => toast.id !== id) }),
    expireToast(id) {
      const expiredToast = get().toasts.find((toast) => toast.id === id);
      get().dismissToast(id);
      expiredToast?.onExpire?.();
    },
  }));
}

export type ToastStore = ReturnType<typeof createToastStore>;
