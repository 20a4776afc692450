import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { serverAddressSchema } from '@/core/sync/serverAddress';
import { DEFAULT_SERVER } from '@/services/auth/defaultServer';
import { enterAccount } from '@/stores/accountActions';
import type { WayIn } from '@/stores/accountActions';
import { useAccount } from '@/stores/accountStore';
import { resetSchema, signInSchema, signUpSchema } from '@/types/api.types';
import type { Reset } from '@/types/api.types';
import { describeError } from '@/utils/errors';
import { useAction } from '../useAction';
import type { Action } from '../useAction';

type Values = Reset & { server: string };

export interface AccountForm {
  way: WayIn;
  choose: (way: WayIn) => void;
  control: Control<Values>;
  /** The address is out of sight for as long as the usual one serves. */
  serverShown: boolean;
  showServer: () => void;
  refusal: string | null;
  submit: Action<[]>;
}

const server = serverAddressSchema(__DEV__);
const recoveryCode = z.string().transform(() => '');
const SCHEMAS: Record<WayIn, z.ZodType<Values, Values>> = {
  signIn: signInSchema.extend({ server, recoveryCode }),
  signUp: signUpSchema.extend({ server, recoveryCode }),
  reset: resetSchema.extend({ server }),
};

export function useAccountForm(): AccountForm {
  const owner = useAccount(({ open }) => open.owner);
  const address = owner?.server ?? DEFAULT_SERVER;
  const [way, setWay] = useState<WayIn>('signIn');
  const [serverShown, setServerShown] = useState(
    address !== DEFAULT_SERVER || !server.safeParse(address).success,
  );
  const [refusal, setRefusal] = useState<string | null>(null);
  const { control, handleSubmit, clearErrors } = useForm<Values>({
    resolver: zodResolver(SCHEMAS[way]),
    defaultValues: { email: owner?.email ?? '', password: '', recoveryCode: '', server: address },
  });
  const submit = useAction('Could not sign in', async () => {
    setRefusal(null);
    await handleSubmit((values) =>
      enterAccount(way, values).catch((error) => setRefusal(describeError(error))),
    )();
  });
  function choose(next: WayIn): void {
    setWay(next);
    setRefusal(null);
    clearErrors();
  }
  return { way, choose, control, serverShown, showServer: () => setServerShown(true), refusal, submit };
}
