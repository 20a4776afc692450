import type { ReactElement } from 'react';
import { withUnit } from '@/core/input/scales';
import { clickName } from '@/core/inventory/clicks';
import { gearScales } from '@/core/inventory/gearScales';
import { formatMoney } from '@/core/inventory/money';
import { FIREARM_TYPES } from '@/core/inventory/typeNames';
import { useTally } from '@/hooks/gear/useTally';
import { useUnits } from '@/hooks/useUnits';
import type { Firearm } from '@/types/gear.types';
import { Facts } from './Facts';

export function FirearmSpecs({ firearm }: { firearm: Firearm }): ReactElement {
  const scales = gearScales(useUnits());
  const fired = useTally('firearmId', firearm.id);
  return (
    <Facts
      title="Details"
      notes={firearm.notes}
      facts={{
        Type: FIREARM_TYPES[firearm.type],
        Make: firearm.make,
        Model: firearm.model,
        Calibre: firearm.caliber,
        'Barrel length': withUnit(firearm.barrelLengthIn, scales.barrel),
        'Twist rate': firearm.twistRate,
        Optic: firearm.opticName,
        'Click value': firearm.click && clickName(firearm.click),
        'Zero distance': withUnit(firearm.zeroDistanceYd, scales.zero),
        'Ammunition cost': fired && formatMoney(fired.cost),
      }}
    />
  );
}
