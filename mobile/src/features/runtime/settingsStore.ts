import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/keyValueStore';

const STORAGE_KEY = 'settings';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  isAppLockEnabled: z.boolean(),
  lastBackupAt: z.number().nullable(),
  hasInsightConsent: z.boolean(),
});

/** Preferences of this device. They are not part of a backup. */
export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  isAppLockEnabled: false,
  lastBackupAt: null,
  hasInsightConsent: false,
};

interface SettingsState extends Settings {
  /** Rejects, and changes nothing, when the write fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  resetSettings: () => Promise<void>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Keeps each valid field, so that one corrupt value does not turn the app lock off. */
function parseSettings(text: string): { settings: Settings; wasCorrupt: boolean } {
  const stored = z.record(z.string(), z.unknown()).safeParse(parseJson(text)).data;
  const merged = { ...DEFAULT_SETTINGS, ...stored };
  const invalidKeys = settingsSchema.safeParse(merged).error?.issues.map(({ path }) => path[0]);
  const validEntries = Object.entries(merged).filter(([key]) => !invalidKeys?.includes(key));
  return {
    settings: settingsSchema.parse({ ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) }),
    wasCorrupt: stored === undefined || invalidKeys !== undefined,
  };
}

export async function loadSettingsStore(keyValueStore: KeyValueStore) {
  const { settings, wasCorrupt } = parseSettings(
    (await keyValueStore.getItem(STORAGE_KEY)) ?? '{}',
  );
  const settingsStore = createStore<SettingsState>((set, get) => ({
    ...settings,
    async updateSettings(changes) {
      await keyValueStore.setItem(STORAGE_KEY, JSON.stringify({ ...get(), ...changes }));
      set(changes);
    },
    async resetSettings() {
      await keyValueStore.removeItem(STORAGE_KEY);
      set(DEFAULT_SETTINGS);
    },
  }));
  return { settingsStore, wasCorrupt };
}

export type SettingsStore = Awaited<ReturnType<typeof loadSettingsStore>>['settingsStore'];
