import type { ReactElement } from 'react';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { Segments } from '@/components/shared/Segments';
import { Txt } from '@/components/shared/Txt';
import { useAccountForm } from '@/hooks/account/useAccountForm';
import { useAccount } from '@/stores/accountStore';
import { SignInFields } from './SignInFields';

const ACTIONS = { signIn: 'Sign in', signUp: 'Create account', reset: 'Reset password' };
const WAYS = (['signIn', 'signUp'] as const).map((value) => ({ value, label: ACTIONS[value] }));

function introduction(resetting: boolean, email: string | undefined): string {
  if (resetting) return 'Enter the recovery code that you saved. A reset signs your other devices out.';
  if (email) return `The records on this device belong to ${email}. Another account will not see them.`;
  return 'A free account backs up your targets, gear and photos, and keeps them the same on all your devices. What is on this device joins it.';
}

export function SignedOutView(): ReactElement {
  const form = useAccountForm();
  const { way, refusal, submit } = form;
  const { open, expired } = useAccount();
  const footer = (
    <>
      {refusal !== null && <Banner tone="bad" message={refusal} />}
      <Button label={ACTIONS[way]} busy={submit.busy} onPress={submit.run} />
    </>
  );
  return (
    <Screen ground="light" title="Account" footer={footer}>
      {expired && (
        <Banner tone="caution" message="The server signed you out. Sign in again to go on syncing." />
      )}
      <Segments label="Account action" options={WAYS} value={way} onChange={form.choose} />
      <Txt tone="muted">{introduction(way === 'reset', open.owner?.email)}</Txt>
      <SignInFields form={form} />
    </Screen>
  );
}
