import { screen } from '@testing-library/react-native';

import { buildMedication, buildProfile, buildShot } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

const RYBELSUS = buildMedication('rybelsus');

describe('estimated medication level', () => {
  it('opens from its card on Today, labeled as an estimate', async () => {
    await renderApp({ shots: [buildShot('2027-01-10')] });
    await pressControl('Estimated medication level, 1.7 mg');
    expect(screen.getByText('Tirzepatide in your body now')).toBeOnTheScreen();
    expect(screen.getByText(/^This is an estimate, not a blood test/)).toBeOnTheScreen();
  });

  it('links to the label as its source', async () => {
    const app = await renderApp({ url: '/level', shots: [buildShot('2027-01-10')] });
    const openUrl = jest.spyOn(app.systemLinks, 'openUrl');
    await pressControl(/^Zepbound label/);
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('dailymed.nlm.nih.gov'));
  });

  it('has no card for a pill', async () => {
    const profile = buildProfile({ medication: RYBELSUS });
    await renderApp({ profile, shots: [buildShot('2027-01-10', RYBELSUS)] });
    expect(screen.queryByText('Estimated medication level')).toBeNull();
  });

  it.each([
    [RYBELSUS, 'No estimate for pills'],
    [{ ...buildMedication('other'), customName: 'Trial' }, 'No estimate for this medication'],
  ])('says why there is no curve for %j', async (medication, expectedTitle) => {
    await renderApp({ url: '/level', profile: buildProfile({ medication }) });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
