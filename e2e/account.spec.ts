import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { backendAt } from '@/api/backend';
import { makeFirearm } from '@/core/records/testing/makeRecords';
import { newEmail, PASSWORD } from '@/services/sync/testing/samples';
import {
  keepRecoveryCode,
  openAccount,
  signIn,
  signOut,
  signUp,
  submitAccount,
  upToDate,
} from './support/account';
import { saveTargetThroughFlow } from './support/analyze';
import { backToTabs, fill, labelled, openGear, submit } from './support/gear';
import { launch, launchWith } from './support/seed';
import { button, expect, field, openTab, shown, tap, test } from './support/test';

async function elsewhere(url: string, email: string) {
  const { token, userId } = await backendAt(url).signIn({ email, password: PASSWORD });
  return { backend: backendAt(url, token), userId };
}

async function expectFirearms(page: Page, ...names: string[]): Promise<void> {
  await openGear(page, 'Firearms');
  if (names.length) await expect(labelled(page, 'gear')).toContainText(names);
  else await expect(shown(page, 'No firearms yet')).toBeVisible();
}

async function deleteEverything(page: Page): Promise<void> {
  await openTab(page, 'More');
  await tap(page, 'Delete all my data');
  await tap(page, 'Delete everything');
}

const storedFiles = (page: Page): Promise<number> =>
  page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((done) => (request.onsuccess = () => done(request.result)));
    const files = await result(indexedDB.open('files'));
    return result(files.transaction('files').objectStore('files').count());
  });

test('the form says what is wrong, and refuses plain http', async ({ page }) => {
  await launch(page);
  await openAccount(page);
  await submitAccount(page, 'Create account', 'nobody', 'short');
  await expect(page.getByRole('alert')).toHaveText([/Enter an email address/, /at least 8/]);
  await submitAccount(page, 'Sign in', newEmail());
  await expect(page.getByRole('alert')).toContainText('The email or the password is wrong');
  await tap(page, 'Use another server');
  await page.route('http://sync.invalid/**', (route) => route.abort());
  await field(page, 'Server address').fill('http://sync.invalid');
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Use an https address');
});

test('a reset elsewhere signs this device out with its data, and the recovery code gets back in', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await launchWith(page, [makeFirearm()]);
  const first = await signUp(page, email);
  const { recoveryCode } = await backendAt(server.url).reset({
    email,
    password: 'forgotten',
    recoveryCode: first,
  });
  await expect(shown(page, 'Signed out: changes are not backed up')).toBeVisible();
  await expectFirearms(page, 'Test rifle');
  await openAccount(page);
  await tap(page, 'Forgot password?');
  await fill(page, {
    'Recovery code': recoveryCode!.toLowerCase().replaceAll('-', ' '),
    'New password': PASSWORD,
  });
  await tap(page, 'Reset password');
  expect(await keepRecoveryCode(page)).not.toBe(recoveryCode);
  await launch(page);
  await upToDate(page);
});

test('other accounts on a device neither see nor upload the first one’s records', async ({
  page,
  server,
}) => {
  const [first, ...others] = Array.from({ length: 5 }, newEmail);
  await launchWith(page, [makeFirearm({ name: 'Private rifle' })]);
  await signUp(page, first!);
  for (const email of others) {
    await signOut(page);
    await signUp(page, email);
    await upToDate(page);
    await expectFirearms(page);
    expect((await (await elsewhere(server.url, email)).backend.pull()).records).toEqual([]);
  }
  await signOut(page);
  await openAccount(page);
  await submitAccount(page, 'Create account', newEmail());
  await expect(page.getByRole('alert')).toContainText('already holds 5 accounts');

  await launch(page);
  await openTab(page, 'More');
  await tap(page, 'Delete all my data');
  await expect(shown(page, `the cloud copy of ${others.at(-1)} remains`)).toBeVisible();
  await tap(page, 'Delete everything');
  await expect(shown(page, 'The data on this device was deleted')).toBeVisible();
  await openGear(page, 'Firearms');
  await tap(page, 'Add firearm');
  await submit(page, { Name: 'Made signed out' });
  await backToTabs(page);
  await signIn(page, first!);
  await upToDate(page);
  await expectFirearms(page, 'Made signed out', 'Private rifle');
});

test('Delete all my data wipes the device only after the server has', async ({ page, server }) => {
  const email = newEmail();
  await launchWith(page, [makeFirearm()]);
  await saveTargetThroughFlow(page, { firearm: 'Test rifle' });
  await signUp(page, email);
  await upToDate(page);
  const { backend, userId } = await elsewhere(server.url, email);
  const photos = join(server.dataDir, 'photos', userId);

  await page.route('**/account/data', (route) => route.abort(), { times: 1 });
  await deleteEverything(page);
  await expect(shown(page, 'Your data was not deleted')).toBeVisible();
  await tap(page, 'OK');
  await expectFirearms(page, 'Test rifle');
  expect([existsSync(photos), (await storedFiles(page)) > 0]).toEqual([true, true]);

  await deleteEverything(page);
  await expect(shown(page, 'Your account and all its data were deleted')).toBeVisible();
  await expectFirearms(page);
  await expect(backend.pull()).rejects.toMatchObject({ status: 401 });
  expect([existsSync(photos), await storedFiles(page)]).toEqual([false, 0]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${email}|${userId}`),
  );
  await launch(page);
  await openAccount(page);
  await expect(field(page, 'Email')).toBeEmpty();
});

test('records of an account that the server no longer has can join a new one', async ({ page, server }) => {
  const email = newEmail();
  await launchWith(page, [makeFirearm()]);
  await signUp(page, email);
  await (await elsewhere(server.url, email)).backend.deleteAccount();
  await openAccount(page);
  await button(page, 'Sign in').waitFor();
  await submitAccount(page, 'Create account', email);
  await tap(page, 'Add them to this account');
  await keepRecoveryCode(page);
  await upToDate(page);
  const { records } = await (await elsewhere(server.url, email)).backend.pull();
  expect(records).toMatchObject([{ name: 'Test rifle' }]);
});

test('units are remembered', async ({ page }) => {
  await launch(page);
  await openTab(page, 'More');
  const choices = ['MOA and mils', 'Metric'].map((name) => page.getByRole('radio', { name }));
  for (const choice of choices) await choice.click();
  await launch(page);
  await openTab(page, 'More');
  for (const choice of choices) await expect(choice).toBeChecked();
});
