import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/shared/Button';
import { Txt } from '@/components/shared/Txt';
import { useAccount } from '@/stores/accountStore';

/** Stands outside the navigator, which starts anew when an account brings its own store. */
export function RecoveryCodeDialog(): ReactElement | null {
  const code = useAccount(({ recoveryCode }) => recoveryCode);
  const [copied, setCopied] = useState<string | null>(null);
  const [urged, setUrged] = useState<string | null>(null);
  if (!code) return null;
  const copy = (): void => void setStringAsync(code).then((done) => done && setCopied(code));
  return (
    // A stray tap beside the dialog must not lose the code.
    <Dialog title="Your recovery code" onClose={() => setUrged(code)}>
      <Txt>If you forget your password, this code is the only way back in. It is not shown again.</Txt>
      <Txt look="cardTitle" centred selectable>
        {code}
      </Txt>
      {urged === code && (
        <Txt role="alert" tone="bad" centred>
          Write the code down or copy it first.
        </Txt>
      )}
      <Button
        label={copied === code ? 'Copied' : 'Copy'}
        look="secondary"
        icon="content-copy"
        onPress={copy}
      />
      <Button label="I have saved it" onPress={() => useAccount.setState({ recoveryCode: null })} />
    </Dialog>
  );
}
