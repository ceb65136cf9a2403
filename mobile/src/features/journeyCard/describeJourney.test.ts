import { buildMedication, buildMetric, buildProfile, buildShot } from '@dev/testing/records';
import { createTestContext, type TestOptions } from '@dev/testing/testContext';

import { describeJourney } from './describeJourney';
import { loadJourneyCard } from './loadJourneyCard';

async function describeHistory(options: TestOptions) {
  const { database, formatter } = await createTestContext(options);
  const journey = await database.read(loadJourneyCard);
  return describeJourney(journey, options.profile ?? buildProfile(), formatter, '2027-01-11');
}

describe('describeJourney', () => {
  it('names the medication, the start date and the current dose', async () => {
    const { treatment } = await describeHistory({ shots: [buildShot('2026-08-06')] });
    expect(treatment).toBe('Zepbound · started Aug 6, 2026 · now 2.5\u00a0mg');
  });

  it('does not date the current medication from an earlier one’s first shot', async () => {
    const shots = [buildShot('2026-08-06', { medicationId: 'wegovy' }), buildShot('2027-01-07')];
    const { treatment } = await describeHistory({ shots });
    expect(treatment).toBe('Started Aug 6, 2026 · now Zepbound 2.5\u00a0mg');
  });

  it('leads with the change from the start weight', async () => {
    const profile = buildProfile({ startWeightKg: 100 });
    const metrics = [buildMetric('weight', 96.5, '2027-01-10')];
    expect((await describeHistory({ profile, metrics })).headline).toBe('−3.5 kg');
  });

  it('leads with the week and lists dose figures without any weight', async () => {
    expect(await describeHistory({ shots: [buildShot('2027-01-04')] })).toMatchObject({
      headline: 'Week 2',
      stats: [
        { label: 'Shots', value: '1' },
        { label: 'Dose', value: '2.5 mg' },
        { label: 'Last dose', value: 'Jan 4, 2027' },
      ],
    });
  });

  it('calls the count doses when pills lie between shots', async () => {
    const pill = buildShot('2026-10-01', { medicationId: 'rybelsus' });
    const shots = [buildShot('2026-08-06'), pill, buildShot('2027-01-07')];
    expect((await describeHistory({ shots })).stats).toContainEqual({ label: 'Doses', value: '3' });
  });

  it('counts pills for an oral medication', async () => {
    const profile = buildProfile({ medication: buildMedication('rybelsus') });
    expect((await describeHistory({ profile })).stats).toContainEqual({
      label: 'Pills',
      value: '0',
    });
  });
});
