import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { IsoDate } from '@/core/dates';
import type { Formatter } from '@/i18n/formatter';

import type { AppContext } from './appContext';
import type { Settings } from './settingsStore';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppReactContext);
  if (!context) throw new Error('useAppContext requires an AppProviders ancestor');
  return context;
}

export function useFormatter(): Formatter {
  return useAppContext().formatter;
}

/** Returns the local date, which updates at midnight and on foreground. */
export function useToday(): IsoDate {
  return useStore(useAppContext().todayStore);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppContext().settingsStore, (settings: Settings) => settings[key]);
}
