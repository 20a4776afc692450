import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Text } from 'react-native-svg';
import { describeSheet } from '@/core/sheets/describeSheet';
import { palette } from '@/theme/palette';
import type { Paper, SheetFormat, SheetShape } from '@/types/sheet.types';

/** Text set at a fraction of a unit is spaced badly, so the drawing's unit is a hundredth of an inch. */
const UNITS = 100;
const TYPEFACE = 'Helvetica, Arial, sans-serif';

interface Props {
  format: SheetFormat;
  paper: Paper;
  /** Leaves out text that would be too small to read. */
  thumbnail?: boolean;
}

const THUMBNAIL_SMALLEST_TEXT = 0.2;
/** Thickens lines that would otherwise vanish. */
const THUMBNAIL_STROKE_GAIN = 3;

function Shape({ shape, strokeGain }: { shape: SheetShape; strokeGain: number }): ReactElement {
  if (shape.kind === 'polygon')
    return (
      <Polygon
        points={shape.points.flatMap(({ x, y }) => [x * UNITS, y * UNITS]).join(' ')}
        fill={shape.ink}
      />
    );
  if (shape.kind === 'line') {
    const { from, to, width, ink } = shape;
    return (
      <Line
        x1={from.x * UNITS}
        y1={from.y * UNITS}
        x2={to.x * UNITS}
        y2={to.y * UNITS}
        stroke={ink}
        strokeWidth={width * UNITS * strokeGain}
      />
    );
  }
  const { text, at, anchor, size, bold, ink } = shape;
  return (
    <Text
      x={at.x * UNITS}
      y={at.y * UNITS}
      textAnchor={anchor}
      fontFamily={TYPEFACE}
      fontSize={size * UNITS}
      fontWeight={bold ? 'bold' : 'normal'}
      fill={ink}
    >
      {text}
    </Text>
  );
}

/** A sheet as it will print, as wide as its parent. */
export const SheetPreview = memo(function SheetPreview({ format, paper, thumbnail }: Props): ReactElement {
  const { width, height, shapes } = describeSheet(format, paper);
  const drawn = shapes.filter(
    (shape) => !thumbnail || shape.kind !== 'text' || shape.size >= THUMBNAIL_SMALLEST_TEXT,
  );
  return (
    <View aria-hidden style={[styles.paper, { aspectRatio: width / height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={[-width / 2, -height / 2, width, height].map((inches) => inches * UNITS).join(' ')}
      >
        {drawn.map((shape, index) => (
          <Shape key={index} shape={shape} strokeGain={thumbnail ? THUMBNAIL_STROKE_GAIN : 1} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { width: '100%', backgroundColor: palette.white, boxShadow: '0 0 3px rgba(0, 0, 0, 0.4)' },
});
