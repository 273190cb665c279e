import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs axe's WCAG A and AA rules on the current screen. `except` selects a document's own content. */
export async function expectAccessible(page, { except = [] } = {}) {
  const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']);
  for (const selector of except) axe.exclude(selector);
  const { violations } = await axe.setLegacyMode().analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
