import AxeBuilder from '@axe-core/playwright';
import { makeFirearm } from '@/core/records/testing/makeRecords';
import { openAccount, submitAccount } from './support/account';
import { launchWith } from './support/seed';
import { openTab, shown, tap, test } from './support/test';
test('look', async ({ page }) => {
  let n = 0;
  const shot = async () => {
    await page.waitForTimeout(400);
    await page.screenshot({ path: `/tmp/sync-shots/${n++}.png` });
    console.log(
      n - 1,
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations.map(
        (v) => v.id + v.nodes[0].html.slice(0, 100),
      ),
    );
  };
  await launchWith(page, [
    makeFirearm({ name: 'A very long rifle name that goes on and on for sixty letters' }),
  ]);
  await openTab(page, 'More');
  await shot();
  await openAccount(page);
  await shot();
  await page.setViewportSize({ width: 320, height: 568 });
  await submitAccount(page, 'Sign in', 'a.very.long.address.of.somebody@long-domain-name.example.com');
  await page.getByRole('alert').waitFor();
  await shot();
  await tap(page, 'Forgot password?');
  await shot();
  await page.route('**/sync/push*', (route) =>
    route.fulfill({ status: 500, json: { error: 'The server ran into an error.' } }),
  );
  await submitAccount(page, 'Create account', 'a.very.long.address.of.somebody@long-domain-name.example.com');
  await shown(page, 'I have saved it').waitFor();
  await shot();
  await tap(page, 'I have saved it');
  await shot();
  await page.unrouteAll();
  await tap(page, 'Sync now');
  await shown(page, 'Up to date').waitFor();
  await shot();
  await tap(page, 'Back');
  await shot();
  await tap(page, 'Delete all my data');
  await shot();
});
