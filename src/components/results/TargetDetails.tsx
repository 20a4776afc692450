import type { ReactElement } from 'react';
import { Card } from '@/components/shared/Card';
import { Section } from '@/components/shared/Section';
import { ValueRow } from '@/components/shared/ValueRow';
import { typedLength } from '@/core/input/typedLength';
import { formatDistance, lengthUnit } from '@/core/measure/formatting';
import { shotAt } from '@/core/records/fields';
import { ammunitionName, formatDay, joinParts, sessionName } from '@/core/records/names';
import { conditionsText } from '@/core/sessions/conditions';
import { formatName, printSizeText } from '@/core/worksheet/calibrationStatus';
import { useRecord } from '@/hooks/useRecord';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useUnits } from '@/hooks/useUnits';
import { targetCostText } from '@/services/storage/inventory/targetCost';
import type { Target } from '@/types/target.types';

export function TargetDetails({ group }: { group: Target }): ReactElement {
  const { id, ammoId, shotsFired, shotsOffPaper } = group;
  const units = useUnits();
  const firearm = useRecord('firearm', group.firearmId);
  const ammo = useRecord('ammunition', ammoId);
  const session = useRecord('session', group.sessionId);
  const cost = useStoreQuery(['targetCost', id, ammoId, shotsFired], (db) => targetCostText(db, group));
  const details = {
    Firearm: firearm?.name,
    Ammunition: ammo && ammunitionName(ammo),
    Distance: formatDistance(group.distanceYd, group.distanceUnit),
    Bullet: `${typedLength(group.bulletDiameterIn, units)} ${lengthUnit(units)}`,
    'Shots fired': joinParts(String(shotsFired), shotsOffPaper > 0 && `${shotsOffPaper} off the paper`),
    Cost: cost,
    Session: session ? sessionName(session) : formatDay(shotAt(group)),
    Conditions: session && conditionsText(session, units),
    Scale: formatName(group),
    'Print size': printSizeText(group),
  };
  return (
    <Section title="Details">
      <Card>
        {Object.entries(details).map(
          ([label, value]) => !!value && <ValueRow key={label} label={label} value={value} />,
        )}
      </Card>
    </Section>
  );
}
