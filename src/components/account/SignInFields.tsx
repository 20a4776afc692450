import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/shared/Button';
import { Toggle } from '@/components/shared/Toggle';
import { PASSWORD_LENGTH } from '@/constants/api';
import type { AccountForm } from '@/hooks/account/useAccountForm';

export function SignInFields({ form }: { form: AccountForm }): ReactElement {
  const { way, control, submit } = form;
  const [passwordShown, setPasswordShown] = useState(false);
  const asTyped = { control, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <>
      <FormText {...asTyped} name="email" label="Email" inputMode="email" autoComplete="email" />
      {way === 'reset' && (
        <FormText
          {...asTyped}
          name="recoveryCode"
          label="Recovery code"
          autoCapitalize="characters"
          autoComplete="off"
          placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
        />
      )}
      <FormText
        {...asTyped}
        name="password"
        label={way === 'reset' ? 'New password' : 'Password'}
        hint={way === 'signIn' ? undefined : `At least ${PASSWORD_LENGTH.min} characters`}
        autoComplete={way === 'signIn' ? 'current-password' : 'new-password'}
        secureTextEntry={!passwordShown}
        enterKeyHint="go"
        onSubmitEditing={() => submit.run()}
      />
      <Toggle label="Show password" value={passwordShown} onChange={setPasswordShown} />
      {way === 'signIn' && (
        <Button label="Forgot password?" look="link" onPress={() => form.choose('reset')} />
      )}
      {form.serverShown ? (
        <FormText {...asTyped} name="server" label="Server address" inputMode="url" autoComplete="off" />
      ) : (
        <Button label="Use another server" look="link" onPress={form.showServer} />
      )}
    </>
  );
}
