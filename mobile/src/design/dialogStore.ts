import { createStore } from 'zustand/vanilla';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogState {
  /** The first entry is on screen. */
  queue: (Confirmation & { resolve: (isConfirmed: boolean) => void })[];
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  answerConfirmation: (isConfirmed: boolean) => void;
}

export function createDialogStore() {
  return createStore<DialogState>((set, get) => ({
    queue: [],
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => set({ queue: [...get().queue, { ...confirmation, resolve }] })),
    answerConfirmation(isConfirmed) {
      const [answered, ...queue] = get().queue;
      set({ queue });
      answered?.resolve(isConfirmed);
    },
  }));
}

export type DialogStore = ReturnType<typeof createDialogStore>;
