import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { makeTarget } from '@/core/records/testing/makeRecords';
import { shapedGroup } from '@/core/stats/testing/shapedGroup';
import type { Target } from '@/types/target.types';
import { expect, tap } from './test';

export const groupsOf = (count: number, size: number, fields: Partial<Target>): Target[] =>
  Array.from({ length: count }, () => makeTarget(fields, shapedGroup(size)));

export const visible = (page: Page, testId: string): Locator =>
  page.getByTestId(testId).filter({ visible: true });

export async function choose(page: Page, opener: string | RegExp, option: string): Promise<void> {
  await tap(page, opener);
  await page.getByRole('dialog').getByRole('radio', { name: option, exact: true }).click();
}

/** No serious fault of access, and no text that runs off the side outside the row of filters. */
export async function expectSound(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules('meta-viewport')
    .analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
  const spilling = await page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter(
        (text) => !text.closest('[data-testid=filters]') && text.getBoundingClientRect().right > innerWidth,
      )
      .map((text) => text.textContent),
  );
  expect(spilling).toEqual([]);
}
