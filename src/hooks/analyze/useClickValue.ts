import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useRecord } from '@/hooks/useRecord';
import { saveRecords } from '@/services/storage/records';
import { findRecord } from '@/services/storage/rows';
import { transact } from '@/services/storage/store';
import type { Click } from '@/types/gear.types';

/** A firearm remembers its click value. Without a firearm, the answer holds for this screen only. */
export function useClickValue(firearmId: string | null): [Click | null, (click: Click) => void] {
  const firearm = useRecord('firearm', firearmId);
  const [answer, setAnswer] = useState<Click | null>(null);
  const remember = useAction('Could not save the click value', (click: Click) =>
    transact(async (trx) => {
      const stored = await findRecord(trx, 'firearm', firearmId);
      if (stored) await saveRecords(trx, [{ ...stored, click }]);
      else setAnswer(click);
    }),
  );
  return [firearm ? firearm.click : answer, remember.run];
}
