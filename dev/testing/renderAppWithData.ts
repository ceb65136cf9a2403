import { openDatabase } from '@/db/database';

import { renderApp, type TestApp } from './renderApp';
import { writeStoredData, type StoredData } from './storedData';

/** Renders the whole app at `url`, with exactly `data` stored. */
export function renderAppWithData(data: StoredData, url: string): Promise<TestApp> {
  return renderApp({
    url,
    profile: null,
    configure: async ({ connection, photoStore }) =>
      writeStoredData({ database: await openDatabase(connection), photoStore }, data),
  });
}
