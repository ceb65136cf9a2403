import { expect, test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('the quiz and its result', async ({ page }) => {
  const chooseOption = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await openApp(page, '/quiz', { history: 'newUser', plan: 'yearly', now: FIXED_NOW });
  await captureScreen(page, 'quiz-intro');
  await clickButton(page, 'Start the quiz');

  for (const answer of [
    'Losing weight',
    'I’d prefer a shot',
    'Once a week',
    'It gets upset easily',
  ]) {
    await chooseOption(answer);
    await clickButton(page, 'Next');
  }
  await page.getByRole('checkbox', { name: 'Obstructive sleep apnea' }).click();
  await captureScreen(page, 'quiz-conditions');
  for (const answer of ['No', 'No', 'Yes']) {
    await clickButton(page, 'Next');
    await chooseOption(answer);
  }
  await captureScreen(page, 'quiz-question');

  await clickButton(page, 'See my matches');
  await expect(page.getByText('Your matches')).toBeVisible();
  await captureScreen(page, 'quiz-result');
});
