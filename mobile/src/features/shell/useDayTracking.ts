import { useCallback, useEffect, useReducer } from 'react';

import { addDays, toLocalDate, toLocalInstant } from '@/core/dates';
import { refreshAllRecords } from '@/features/runtime/refreshRecords';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useForeground } from '@/features/runtime/useForeground';

/** Keeps the date and every time-dependent query current, at midnight and on foreground. */
export function useDayTracking(): void {
  const context = useAppContext();
  const [updateCount, incrementUpdateCount] = useReducer((count: number) => count + 1, 0);

  const updateDay = useCallback(() => {
    context.todayStore.setState(toLocalDate(context.clock.now()), true);
    void refreshAllRecords(context);
    incrementUpdateCount();
  }, [context]);

  useForeground(updateDay);

  // Android can recreate the activity on a later day, while the app context stays in memory.
  useEffect(() => {
    context.todayStore.setState(toLocalDate(context.clock.now()), true);
  }, [context]);

  // Each update restarts the timer, because a change of time zone moves midnight.
  useEffect(() => {
    const now = context.clock.now();
    const midnight = toLocalInstant(addDays(toLocalDate(now), 1), '00:00');
    const timer = setTimeout(updateDay, midnight.getTime() - now.getTime());
    return () => clearTimeout(timer);
  }, [context, updateDay, updateCount]);
}
