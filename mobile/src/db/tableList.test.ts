import { getTableName } from 'drizzle-orm';

import { createNodeConnection } from '@dev/testing/nodeConnection';

import { openDatabase } from './database';
import { CACHE_TABLES, RECORD_TABLES } from './tableList';

it('lists every table of the migrated database once, as records or as a cache', async () => {
  const connection = createNodeConnection();
  await openDatabase(connection);
  const listedTables = [...Object.values(RECORD_TABLES).map(({ table }) => table), ...CACHE_TABLES];

  const rows = await connection.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    [],
  );

  expect(listedTables.map(getTableName).sort()).toEqual(rows.flat().sort());
});
