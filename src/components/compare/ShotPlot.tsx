import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { inks, palette } from '@/theme/palette';
import { radius } from '@/theme/spacing';
import type { Point } from '@/types/geometry.types';
import { markOf } from './marks';

interface Props {
  label: string;
  /** Right of and above the middle, in the unit of the next three. */
  groups: readonly (readonly Point[])[];
  /** From the middle to an edge. */
  reach: number;
  gridStep: number;
  ring?: number;
  /** In 300ths of the plot's width. */
  markRadius?: number;
}

/** Half the side of the drawing, which is scaled to its frame. */
const HALF = 150;

const cross = (at: number): string => `M${at} ${-HALF}V${HALF}M${-HALF} ${at}H${HALF}`;

export function ShotPlot({ label, groups, reach, gridStep, ring, markRadius = 5 }: Props): ReactElement {
  const scale = HALF / reach;
  const lines = Math.floor(reach / gridStep);
  const grid = Array.from({ length: 2 * lines + 1 }, (_, index) => cross((index - lines) * gridStep * scale));
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`${-HALF} ${-HALF} ${2 * HALF} ${2 * HALF}`}>
        <Path d={grid.join('')} stroke={inks.navy.rule} vectorEffect="non-scaling-stroke" />
        <Path d={cross(0)} stroke={palette.aqua} vectorEffect="non-scaling-stroke" />
        {groups.map((shots, index) => {
          const { color, outline } = markOf(index);
          const path = shots.map(({ x, y }) => outline(x * scale, -y * scale, markRadius)).join('');
          return <Path key={index} d={path} fill={color} fillOpacity={0.85} stroke={palette.deepNavy} />;
        })}
        {!!ring && <Circle r={ring * scale} fill="none" stroke={palette.white} strokeWidth={3} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.deepNavy,
  },
});
