import { unparse } from 'papaparse';

import {
  CSV_COLUMNS,
  toMetricRow,
  toShotRow,
  toSideEffectRow,
  type CsvRow,
} from '@/core/csvFormat';
import { type DateRange } from '@/core/dates';
import { getMonthRange } from '@/core/months';
import { DEFAULT_PROFILE } from '@/core/records/profile';
import type { UnitPreferences } from '@/core/units';
import type { Db } from '@/db/database';
import { listMetricEntriesInRange, listMonthsWithEntries } from '@/db/exportRepository';
import { findProfile } from '@/db/profileRepository';
import { listShots } from '@/db/shotRepository';
import { listSideEffects } from '@/db/sideEffectRepository';
import { createProgressTracker, type ProgressListener } from '@/features/transfer/progressTracker';
import type { AppendBytes } from '@/services/fileStore';

/** Excel reads a file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

async function listRows(db: Db, range: DateRange, units: UnitPreferences): Promise<CsvRow[]> {
  const rows = [
    ...(await listShots(db, range)).map(toShotRow),
    ...(await listMetricEntriesInRange(db, range)).map((entry) => toMetricRow(entry, units)),
    ...(await listSideEffects(db, range)).map(toSideEffectRow),
  ];
  return rows.sort(({ Date: first = '' }, { Date: second = '' }) =>
    first < second ? -1 : Number(first > second),
  );
}

/** Streams every shot, metric and side effect to `append` in date order, one month at a time. */
export async function writeCsv(
  db: Db,
  append: AppendBytes,
  onProgress?: ProgressListener,
): Promise<void> {
  const encoder = new TextEncoder();
  const units = (await findProfile(db)) ?? DEFAULT_PROFILE;
  const months = await listMonthsWithEntries(db);
  const tracker = createProgressTracker(onProgress, months.length);

  append(encoder.encode(BYTE_ORDER_MARK + CSV_COLUMNS.join(',') + LINE_BREAK));
  for (const month of months) {
    const rows = await listRows(db, getMonthRange(month), units);
    const text = unparse(rows, { columns: [...CSV_COLUMNS], header: false, newline: LINE_BREAK });
    append(encoder.encode(text + LINE_BREAK));
    await tracker.addWork(1);
  }
}
