import type { ReactElement } from 'react';
import { Txt } from '@/components/shared/Txt';
import type { MarkingControls } from '@/hooks/analyze/useMarkings';
import { LengthField } from './LengthField';

export function KnownLength({ markings, mark, next }: MarkingControls): ReactElement {
  if (markings.corners && markings.sheetIn)
    return <Txt tone="muted">The size under Edges gives the scale.</Txt>;
  return (
    <LengthField
      label="Known distance"
      inches={markings.lengthIn}
      onChange={(lengthIn) => mark({ lengthIn })}
      onSubmit={next}
    />
  );
}
