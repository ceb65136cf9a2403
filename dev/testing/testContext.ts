import { openDatabase, type Db } from '@/db/database';
import { createAppContext } from '@/features/runtime/createAppContext';

import { insertHistory, type History } from '../insertHistory';
import { buildProfile } from './records';
import { createTestServices, type TestServiceOptions, type TestServices } from './testServices';

/** `profile` defaults to `buildProfile()`. Null is a fresh install. */
export interface TestOptions extends TestServiceOptions, History {
  /** Inserts records of other kinds. */
  seed?: (db: Db) => Promise<unknown>;
  /** Sets the state of the fakes before the app starts. */
  configure?: (services: TestServices) => unknown;
}

export async function createSeededServices(options: TestOptions): Promise<TestServices> {
  const services = createTestServices(options);
  const database = await openDatabase(services.connection);
  await database.write(async (db) => {
    await insertHistory(db, { profile: buildProfile(), ...options });
    await options.seed?.(db);
  });
  services.connection.queryLog = [];
  await options.configure?.(services);
  return services;
}

/** An app context without screens, for tests of operations. Its fakes keep their controls. */
export async function createTestContext(options: TestOptions = {}) {
  const services = await createSeededServices(options);
  return { ...(await createAppContext(services)), ...services };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;
