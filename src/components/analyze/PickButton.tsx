import type { ReactElement } from 'react';
import { Button } from '@/components/shared/Button';
import { useStartSheet } from '@/hooks/analyze/useStartSheet';
import { pickPhoto } from '@/services/camera/pickPhoto';

interface Props {
  look: 'primary' | 'secondary';
  /** Whether Setup opens over this screen or in its place. */
  opens: 'push' | 'replace';
}

export function PickButton({ look, opens }: Props): ReactElement {
  const start = useStartSheet(opens);
  return (
    <Button
      look={look}
      icon="photo-library"
      label="Pick from library"
      busy={start.busy}
      onPress={() => start.run(pickPhoto)}
    />
  );
}
