import { useState } from 'react';
import type { ReactElement } from 'react';
import { Banner } from '@/components/shared/Banner';
import { unplacedShots } from '@/core/measure/group';
import { plural } from '@/core/records/names';
import { isSample } from '@/core/worksheet/sample';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { shortfallOf } from '@/services/storage/inventory/shortfall';
import type { Target } from '@/types/target.types';

export function ResultWarnings({ group, unsaved }: { group: Target; unsaved: boolean }): ReactElement {
  const { id, ammoId, shotsFired, shots } = group;
  // Opening it counts as the review, but the hint should outlast that.
  const [wasUnseen] = useState(!group.reviewed);
  const short = useStoreQuery(['shortfall', id, ammoId, shotsFired], (db) => shortfallOf(db, group));
  const unplaced = unplacedShots(group);
  const mismatch = `${plural(shots.length, 'hole')} marked, but ${plural(shotsFired, 'shot')} fired.`;
  return (
    <>
      {isSample(group) && <Banner tone="accent" message="This is a sample. It is not saved." />}
      {wasUnseen && <Banner tone="accent" message="This was analyzed while you were away. Check its holes and setup." />}
      {unplaced < 0 && <Banner tone="caution" message={mismatch} />}
      {unplaced > 0 && (
        <Banner tone="caution" message={`${mismatch} It stays out of verdicts until the rest are placed or marked off the paper.`} />
      )}
      {!!short && (
        <Banner tone="caution" message={`The stock ${unsaved ? 'is' : 'was'} ${plural(short, 'round')} short, so it stops at 0.`} />
      )}
    </>
  );
}
