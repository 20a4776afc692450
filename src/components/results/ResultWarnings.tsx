import { useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '@/components/shared/Banner';
import { unplacedShots } from '@/core/measure/group';
import { plural } from '@/core/records/names';
import { isSample } from '@/core/worksheet/sample';
import { useStockShortfall } from '@/hooks/analyze/useStockShortfall';
import type { Target } from '@/types/target.types';

interface Props {
  group: Target;
  /** All of the sheet's groups, which draw on the stock together. */
  groups: Target[];
  draft: boolean;
}

export function ResultWarnings({ group, groups, draft }: Props): ReactElement {
  const { shotsFired, shots } = group;
  // Opening it counts as the review, but the hint should outlast that.
  const [wasUnseen] = useState(!group.reviewed);
  const short = useStockShortfall(groups, draft);
  const unplaced = unplacedShots(group);
  const mismatch = `${plural(shots.length, 'hole')} marked, but ${plural(shotsFired, 'shot')} fired.`;
  const remedy = unplaced > 0 ? 'the rest are placed or marked off the paper' : 'the two agree';
  return (
    <>
      {isSample(group) && <Banner tone="accent" message="This is a sample. It is not saved." />}
      {wasUnseen && (
        <Banner tone="accent" message="This was analyzed while you were away. Check its holes and setup." />
      )}
      {unplaced !== 0 && (
        <Banner tone="caution" message={`${mismatch} It stays out of verdicts until ${remedy}.`} />
      )}
      {!!short && (
        <Banner
          tone="caution"
          message={`The stock ${draft ? 'is' : 'was'} ${plural(short, 'round')} short, so it stops at 0.`}
        />
      )}
    </>
  );
}
