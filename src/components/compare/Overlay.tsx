import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segments } from '@/components/shared/Segments';
import { Txt } from '@/components/shared/Txt';
import { roundStep } from '@/core/history/axis';
import { aboutCentre } from '@/core/history/groupFigures';
import { overlayOf } from '@/core/history/sideBySide';
import { trimmed } from '@/core/measure/formatting';
import { useUnits } from '@/hooks/useUnits';
import { useFlyers } from '@/stores/flyerStore';
import { space } from '@/theme/spacing';
import type { Target } from '@/types/target.types';
import { Legend } from './Legend';
import { ShotPlot } from './ShotPlot';

const CENTRES = [
  { value: 'aim', label: 'Point of aim' },
  { value: 'group', label: 'Group centre' },
] as const;

const LEAST_REACH = 0.1;
const ROOM = 1.12;

export function Overlay({ targets }: { targets: Target[] }): ReactElement {
  const [centre, setCentre] = useState<'aim' | 'group'>('aim');
  const { groups: fromAim, unit } = overlayOf(targets, useFlyers(), useUnits());
  const groups = centre === 'aim' ? fromAim : fromAim.map(aboutCentre);
  const reach =
    ROOM * Math.max(LEAST_REACH, ...groups.flat().map(({ x, y }) => Math.max(Math.abs(x), Math.abs(y))));
  const gridStep = roundStep(reach, 6);
  const label = `The groups overlaid, each on its ${centre === 'aim' ? 'point of aim' : 'own centre'}`;
  return (
    <View style={styles.overlay}>
      <ShotPlot label={label} groups={groups} reach={reach} gridStep={gridStep} />
      <Txt look="caption" tone="muted" centred>
        Each square is {trimmed(gridStep, 2)} {unit}
      </Txt>
      <Legend targets={targets} />
      <Segments label="Centre each group on" options={CENTRES} value={centre} onChange={setCentre} />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { gap: space.s } });
