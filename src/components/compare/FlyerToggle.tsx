import type { ReactElement } from 'react';
import { Toggle } from '@/components/shared/Toggle';
import { useFlyers } from '@/stores/flyerStore';

export function FlyerToggle(): ReactElement {
  return (
    <Toggle
      label="Include flyers"
      detail="Leaving them out makes every load look better than it is."
      value={useFlyers()}
      onChange={(flyers) => useFlyers.setState(flyers, true)}
    />
  );
}
