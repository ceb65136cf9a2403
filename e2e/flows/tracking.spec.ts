import { expect, test, type Locator, type Page } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';

/** Drags horizontally from the center of `target`. */
async function dragHorizontally(page: Page, target: Locator, distance: number): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target is not visible');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}

test('a swipe reaches a past day, and the ruler logs its weight', async ({ page }) => {
  await openApp(page, '/calendar', { history: 'newUser', now: FIXED_NOW });

  await dragHorizontally(page, page.getByRole('radiogroup', { name: 'January 2027' }), 120);
  await page.getByRole('radio', { name: 'Thursday, December 10' }).click();
  await clickButton(page, 'Add to this day');
  await clickButton(page, 'Weight');

  const weightField = page.getByRole('textbox', { name: 'Weight' });
  await weightField.fill('200');
  await dragHorizontally(page, page.getByRole('slider', { name: 'Weight ruler' }), 45);
  await expect(weightField).toHaveValue('199.5');
  await clickButton(page, 'Save weight');

  await expect(page.getByRole('radio', { name: 'Thursday, December 10, Metric' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Weight/ })).toContainText('199.5');
});
