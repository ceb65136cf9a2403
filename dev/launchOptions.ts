import type { NotificationPermission } from '@/services/notifier';

import type { History } from './insertHistory';
import type { DemoHistoryName } from './loadDemoHistory';

/** The state in which the browser preview starts. A browser test sets it before the page loads. */
export interface LaunchOptions {
  /** Inserted only while the database has no profile, so a reload keeps later changes. */
  history?: DemoHistoryName | History;
  plan?: 'trial' | 'monthly' | 'yearly';
  notificationPermission?: NotificationPermission;
  /** A local date and time from which the clock runs. */
  now?: string;
  /** A regular expression. SQL statements that match it fail. */
  failingSql?: string;
  /** A regular expression. Queries that match it never settle, and they block every later write. */
  pendingSql?: string;
  /** The store never answers a request for the entitlement or the plans. */
  isStorePending?: boolean;
}

declare global {
  var pennantLaunchOptions: LaunchOptions | undefined;
}
