import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { palette } from '@/theme/palette';
import { faces } from '@/theme/typography';

const { navy, deepOrange, deepAqua, deepGreen, deepRed, offWhite, sky } = palette;
const GRID = Array.from({ length: 7 }, (_, index) => 30 + 40 * index);

function Paper({ children, turn = 0 }: { children: ReactNode; turn?: number }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height={140} viewBox="0 0 300 130">
      <Rect width={300} height={130} rx={6} fill={offWhite} />
      <G transform={`rotate(${turn} 150 65)`} stroke={sky}>
        {GRID.map((x) => (
          <Line key={x} x1={x} y1={14} x2={x} y2={116} />
        ))}
        <Path d="M18 25H282M18 65H282M18 105H282" />
      </G>
      {children}
    </Svg>
  );
}

function Label({
  x,
  y,
  text,
  colour = navy,
}: {
  x: number;
  y: number;
  text: string;
  colour?: string;
}): ReactElement {
  return (
    <Text x={x} y={y} fill={colour} fontFamily={faces.bold} fontSize={13} textAnchor="middle">
      {text}
    </Text>
  );
}

function Cross({
  x,
  y,
  ring,
  colour,
}: {
  x: number;
  y: number;
  ring?: boolean;
  colour: string;
}): ReactElement {
  return (
    <G stroke={colour} strokeWidth={2.5} fill="none">
      {ring && <Circle cx={x} cy={y} r={13} />}
      <Path d={`M${x - 13} ${y}h26M${x} ${y - 13}v26`} />
    </G>
  );
}

function Hole({
  x,
  y,
  ring,
  dashed,
}: {
  x: number;
  y: number;
  ring?: string;
  dashed?: boolean;
}): ReactElement {
  return (
    <G>
      <Circle cx={x} cy={y} r={8} fill={navy} />
      {!!ring && (
        <Circle
          cx={x}
          cy={y}
          r={12}
          fill="none"
          stroke={ring}
          strokeWidth={2.5}
          strokeDasharray={dashed ? '4 3' : undefined}
        />
      )}
    </G>
  );
}

export const scalePicture = (
  <Paper>
    <Line x1={30} y1={65} x2={270} y2={65} stroke={deepOrange} strokeWidth={2.5} />
    <Cross ring x={30} y={65} colour={deepOrange} />
    <Cross ring x={270} y={65} colour={deepOrange} />
    <Label x={150} y={52} text="6 squares = 6 in" />
  </Paper>
);

export const aimPicture = (
  <Paper turn={-4}>
    <Cross x={150} y={65} colour={deepAqua} />
    <Label x={150} y={97} text="Point of aim" />
    <Path d="M262 90V36m-9 10 9-10 9 10" stroke={navy} strokeWidth={3} fill="none" />
    <Label x={262} y={107} text="Up" />
  </Paper>
);

export const edgesPicture = (
  <Paper>
    <Path
      d="M92 20 214 26 226 110 78 106Z"
      fill="none"
      stroke={deepAqua}
      strokeWidth={2}
      strokeDasharray="5 4"
    />
    <Cross ring x={92} y={20} colour={deepOrange} />
    <Cross ring x={214} y={26} colour={deepOrange} />
    <Cross ring x={226} y={110} colour={deepOrange} />
    <Cross ring x={78} y={106} colour={deepOrange} />
    <Hole x={150} y={64} ring={deepGreen} />
    <Hole x={38} y={50} />
    <Hole x={266} y={78} />
  </Paper>
);

export const ringsPicture = (
  <Paper>
    <Hole x={50} y={48} ring={deepGreen} />
    <Label x={50} y={90} text="Certain" />
    <Hole x={150} y={48} ring={deepOrange} dashed />
    <Label x={150} y={90} text="Doubtful" />
    <Hole x={250} y={48} ring={deepRed} />
    <Path d="m241 39 18 18m0-18-18 18" stroke={deepRed} strokeWidth={2.5} />
    <Label x={250} y={90} text="Flyer" />
  </Paper>
);

export const touchingPicture = (
  <Paper>
    <Hole x={84} y={50} />
    <Hole x={94} y={54} />
    <Circle cx={89} cy={52} r={12} fill="none" stroke={deepGreen} strokeWidth={2.5} />
    <Path d="M128 52h40m-9-8 9 8-9 8" stroke={navy} strokeWidth={2.5} fill="none" />
    <Hole x={204} y={50} ring={deepGreen} />
    <Hole x={214} y={54} ring={deepGreen} />
    <Label x={150} y={94} text="Hold, then Another shot here" />
  </Paper>
);

export const sizesPicture = (
  <Paper>
    <Hole x={90} y={65} />
    <Hole x={210} y={65} />
    <Path d="M90 56V38H210V56M82 72V92H218V72" stroke={deepOrange} strokeWidth={2} fill="none" />
    <Label x={150} y={33} text="Extreme spread" />
    <Label x={150} y={108} text="Group size" />
  </Paper>
);
