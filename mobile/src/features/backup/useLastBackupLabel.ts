import { toLocalDate } from '@/core/dates';
import { useFormatter, useSetting, useToday } from '@/features/runtime/useAppContext';

/** Returns the date of the last backup, or null without one. */
export function useLastBackupLabel(): string | null {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const lastBackupAt = useSetting('lastBackupAt');
  if (lastBackupAt === null) return null;
  return formatRelativeDate(toLocalDate(new Date(lastBackupAt)), today);
}
