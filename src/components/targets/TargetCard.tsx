import type { ReactElement, ReactNode } from 'react';
import type { CardProps } from '@/components/shared/Card';
import { ListCard } from '@/components/shared/ListCard';
import { Pill } from '@/components/shared/Pill';
import { formatDistance, readings } from '@/core/measure/formatting';
import { unplacedShots } from '@/core/measure/group';
import { photoIdOf, shotAt } from '@/core/records/fields';
import { formatDay, joinParts, plural } from '@/core/records/names';
import { statusOf } from '@/core/records/targetStatus';
import { useUnits } from '@/hooks/useUnits';
import type { Units } from '@/types/settings.types';
import type { Target } from '@/types/target.types';
import { TargetThumbnail } from './TargetThumbnail';

interface Props extends Pick<CardProps, 'onPress' | 'onLongPress' | 'checked'> {
  target: Target;
  /** From `useGearNames`. */
  gear: string;
  /** Its session's day, where that is known. */
  day?: string;
  trailing?: ReactNode;
}

function headline({ status, metrics, distanceYd }: Target, units: Units): string {
  if (status === 'draft') return 'Unsaved target';
  if (!metrics || metrics.groupIn === null) return 'Single shot';
  return joinParts(...readings(metrics.groupIn, distanceYd, { ...units, mils: false }));
}

/** Marks the groups that verdicts leave out, so that they can be found and finished. */
function miscountOf(target: Target): string | null {
  const unplaced = unplacedShots(target);
  if (unplaced === 0) return null;
  return unplaced > 0 ? `${plural(unplaced, 'shot')} not placed` : plural(-unplaced, 'extra hole');
}

export function TargetCard({ target, gear, day = shotAt(target), ...card }: Props): ReactElement {
  const units = useUnits();
  const status = statusOf(target) ?? miscountOf(target);
  const { shotsFired, distanceYd, distanceUnit } = target;
  const shooting =
    target.status === 'analyzed' &&
    `${plural(shotsFired, 'shot')} at ${formatDistance(distanceYd, distanceUnit)}`;
  return (
    <ListCard
      {...card}
      testID="target"
      leading={<TargetThumbnail photoId={photoIdOf(target)} />}
      title={headline(target, units)}
      detail={joinParts(shooting, formatDay(day))}
      accent={gear}
      badges={status && <Pill tone="caution" text={status} />}
    />
  );
}
