import { makeFirearm } from '@/core/records/testing/makeRecords';
import { launch, launchWith } from './support/seed';
import { expect, shown, tap, test } from './support/test';

test('a second tab is told that the first holds the data, and opens once it is closed', async ({
  page,
  context,
}) => {
  await launchWith(page, [makeFirearm()]);
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'open in another tab')).toBeVisible();
  await page.close();
  await tap(second, 'Try again');
  await expect(second.getByRole('tab')).toHaveCount(5);
});

test('nothing loads from another address', async ({ page, baseURL }) => {
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  await launch(page);
  expect(addresses.filter((address) => !address.includes(baseURL!))).toEqual([]);
});
