import type { Page } from '@playwright/test';
import { PASSWORD } from '@/services/sync/testing/samples';
import { button, field, openTab, shown, tap } from './test';

export async function openAccount(page: Page): Promise<void> {
  await openTab(page, 'More');
  await tap(page, /^Account/);
}

/** Signing in to another account's store starts the screens anew, so there may be nothing to go back from. */
async function leaveAccount(page: Page): Promise<void> {
  await button(page, 'Sign out')
    .or(page.getByRole('tab', { name: 'More' }))
    .waitFor();
  if (await button(page, 'Back').isVisible()) await tap(page, 'Back');
}

export async function submitAccount(
  page: Page,
  action: 'Sign in' | 'Create account',
  email: string,
  password = PASSWORD,
) {
  await page.getByRole('radio', { name: action }).click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await tap(page, action);
}

/** Returns the recovery code. */
export async function keepRecoveryCode(page: Page): Promise<string> {
  const code = await shown(page, /^(\w{4}-){4}\w{4}$/).innerText();
  await tap(page, 'I have saved it');
  await leaveAccount(page);
  return code;
}

export async function signUp(page: Page, email: string): Promise<string> {
  await openAccount(page);
  await submitAccount(page, 'Create account', email);
  return keepRecoveryCode(page);
}

export async function signIn(page: Page, email: string): Promise<void> {
  await openAccount(page);
  await submitAccount(page, 'Sign in', email);
  await leaveAccount(page);
}

export async function signOut(page: Page): Promise<void> {
  await openAccount(page);
  await tap(page, 'Sign out');
  await button(page, 'Sign in').waitFor();
  await tap(page, 'Back');
}

export async function upToDate(page: Page, timeout?: number): Promise<void> {
  await openTab(page, 'More');
  await shown(page, 'Up to date').waitFor({ timeout });
}
