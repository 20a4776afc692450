import type { Locator, Page } from '@playwright/test';
import { button, field, openTab, tap } from './test';

/** A figure or a row of the top screen, by its label. */
export const labelled = (page: Page, label: string): Locator =>
  page.getByTestId(label).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const choose = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('radio', { name }).click();

export async function backToTabs(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Gear' }).or(button(page, 'Back')).first().waitFor();
  while (await button(page, 'Back').isVisible()) await tap(page, 'Back');
}

export async function openGear(page: Page, segment: 'Firearms' | 'Ammunition', name?: string): Promise<void> {
  await backToTabs(page);
  await openTab(page, 'Gear');
  await choose(page, segment);
  if (name) await labelled(page, 'gear').filter({ hasText: name }).click();
}

export async function fill(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text);
}

/** Fills the open form, saves it and waits for it to close. */
export async function submit(page: Page, texts: Record<string, string> = {}): Promise<void> {
  await fill(page, texts);
  await tap(page, 'Save');
  await button(page, 'Save').waitFor({ state: 'hidden' });
}
