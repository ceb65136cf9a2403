import type { IsoDate } from '@/core/dates';

/** Only the first due reminder opens the form; after it, Today explains the missed dose. */
const ROUTES_BY_KIND = {
  due: '/log/shot',
  follow_up: '/',
  later_due: '/',
  refill: '/supply',
} as const;

export type NotificationKind = keyof typeof ROUTES_BY_KIND;

export function createNotificationId(kind: NotificationKind, date: IsoDate): string {
  return `${kind}:${date}`;
}

/** Returns the route that a tap on the notification opens; Today for an unknown `id`. */
export function getNotificationRoute(id: string) {
  const entry = Object.entries(ROUTES_BY_KIND).find(([kind]) => id.startsWith(`${kind}:`));
  return entry?.[1] ?? '/';
}
