import { useState } from 'react';
import type { ReactElement } from 'react';
import { FieldRow } from '@/components/forms/Field';
import { Segments } from '@/components/shared/Segments';
import type { Option } from '@/components/shared/Segments';
import { Toggle } from '@/components/shared/Toggle';
import { Txt } from '@/components/shared/Txt';
import { PAPER_NAMES, PAPER_SIZES } from '@/core/sheets/layout';
import { firstCorners } from '@/core/worksheet/markings';
import type { MarkingControls } from '@/hooks/analyze/useMarkings';
import type { Size } from '@/types/geometry.types';
import { paperSchema } from '@/types/sheet.types';
import type { Paper } from '@/types/sheet.types';
import { LengthField } from './LengthField';

type SizeChoice = Paper | 'unknown' | 'other';

const CHOICES: Option<SizeChoice>[] = [
  { value: 'unknown', label: 'Unknown' },
  ...paperSchema.options.map((value) => ({ value, label: PAPER_NAMES[value] })),
  { value: 'other', label: 'Other' },
];

function choiceFor(size: Size | null): SizeChoice {
  const matches = (paper: Paper): boolean =>
    PAPER_SIZES[paper].width === size?.width && PAPER_SIZES[paper].height === size.height;
  return size ? (paperSchema.options.find(matches) ?? 'other') : 'unknown';
}

export function EdgeControls({
  markings,
  mark,
  photoSize,
}: MarkingControls & { photoSize: Size }): ReactElement {
  const { corners, sheetIn } = markings;
  const [choice, setChoice] = useState(() => choiceFor(sheetIn));
  const [sides, setSides] = useState({ width: sheetIn?.width ?? null, height: sheetIn?.height ?? null });

  function take(chosen: SizeChoice, { width, height }: typeof sides = sides): void {
    setChoice(chosen);
    setSides({ width, height });
    const typed = width && height ? { width, height } : null;
    mark({ sheetIn: chosen === 'unknown' ? null : chosen === 'other' ? typed : PAPER_SIZES[chosen] });
  }

  return (
    <>
      <Toggle
        label="Search only inside the corners"
        value={corners !== null}
        onChange={(on) => mark({ corners: on ? firstCorners(photoSize) : null })}
      />
      {corners && (
        <>
          <Txt look="caption" tone="muted">
            The sheet’s size gives the scale and removes perspective
          </Txt>
          <Segments label="Sheet size" options={CHOICES} value={choice} onChange={take} />
        </>
      )}
      {corners && choice === 'other' && (
        <FieldRow>
          <LengthField
            grow
            label="Width"
            inches={sides.width}
            onChange={(width) => take('other', { ...sides, width })}
          />
          <LengthField
            grow
            label="Height"
            inches={sides.height}
            onChange={(height) => take('other', { ...sides, height })}
          />
        </FieldRow>
      )}
    </>
  );
}
