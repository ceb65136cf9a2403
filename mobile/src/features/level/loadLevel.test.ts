import { toLocalInstant } from '@/core/dates';
import type { Shot } from '@/core/records/shot';
import { upsertProfile } from '@/db/profileRepository';
import { upsertShot } from '@/db/shotRepository';
import { loadSchedule } from '@/features/schedule/loadSchedule';
import { openTestDatabase } from '@dev/testing/nodeConnection';
import { buildMedication, buildProfile, buildShot } from '@dev/testing/records';

import { buildLevel, loadLevelShots } from './loadLevel';

const NOW = toLocalInstant('2027-01-11', '08:00');
const SPAN = { historyDayCount: 20, forecastDayCount: 8 };

async function loadTirzepatideLevel(shots: Shot[]) {
  const database = await openTestDatabase();
  await database.write(async (db) => {
    await upsertProfile(db, buildProfile());
    for (const shot of shots) await upsertShot(db, shot);
  });
  return database.read(async (db) =>
    buildLevel(await loadLevelShots(db, 'tirzepatide', SPAN, NOW), await loadSchedule(db)),
  );
}

async function findForecastPeakRatio(shots: Shot[]): Promise<number> {
  const level = await loadTirzepatideLevel(shots);
  const levels = level?.curve.forecast.map(({ levelMg }) => levelMg) ?? [];
  return Math.max(...levels) / (level?.curve.currentSample.levelMg ?? NaN);
}

describe('buildLevel', () => {
  it('is null without a recent shot of the ingredient', async () => {
    expect(await loadTirzepatideLevel([buildShot('2026-01-10')])).toBeNull();
  });

  it('never adds a different ingredient', async () => {
    const shots = [buildShot('2027-01-03', { medicationId: 'wegovy' }), buildShot('2027-01-10')];
    const level = await loadTirzepatideLevel(shots);
    expect(level?.curve.currentSample.levelMg).toBeCloseTo(1.74, 2);
    expect(level?.hasExcludedDoses).toBe(true);
  });

  it('adds another brand of the same ingredient', async () => {
    const shots = [buildShot('2027-01-10', buildMedication('mounjaro')), buildShot('2027-01-10')];
    expect((await loadTirzepatideLevel(shots))?.curve.currentSample.levelMg).toBeCloseTo(3.48, 2);
  });

  it('forecasts a rise from the predicted shot', async () => {
    expect(await findForecastPeakRatio([buildShot('2027-01-07')])).toBeGreaterThan(1.5);
  });

  it('forecasts no shot while one is overdue', async () => {
    expect(await findForecastPeakRatio([buildShot('2027-01-01')])).toBe(1);
  });

  it('leaves a shot that is due today out of the current level', async () => {
    const level = await loadTirzepatideLevel([buildShot('2027-01-04', { time: '01:00' })]);
    expect(level?.curve.currentSample.levelMg).toBeLessThan(0.8);
  });
});
