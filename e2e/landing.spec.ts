import { expect, test } from '@playwright/test';

import { landingCases } from '../testing/landing-cases';
import { openApp, row } from './app';

for (const { file, name, bytes, phrase } of landingCases()) {
  test(`a search result opens ${file} at its words`, async ({ page }) => {
    await openApp(page, { [`Download/${name}`]: bytes });
    await page.getByLabel('Search documents').fill(phrase);
    await expect(page.getByTestId('snippet')).toBeVisible();
    await row(page, name).click();
    await expect(page.getByTestId('find-status')).toHaveText(/^\d+ of \d+/);
    await expect(page.getByTestId('find-current-match').first()).toBeInViewport();
  });
}
