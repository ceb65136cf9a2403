import type { IsoDate } from '@/core/dates';

/** Only a `due` reminder opens the form; for the others, Today explains the missed dose. */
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

/** Returns the route that a tap opens; Today for an unknown `id` and for a past due date. */
export function getNotificationRoute(id: string, today: IsoDate) {
  const [kind, date = ''] = id.split(':');
  if (kind === 'due' && date < today) return '/';
  return Object.entries(ROUTES_BY_KIND).find(([candidate]) => candidate === kind)?.[1] ?? '/';
}
