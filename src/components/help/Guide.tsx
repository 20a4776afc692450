import type { ReactElement } from 'react';
import { Card } from '@/components/shared/Card';
import { Txt } from '@/components/shared/Txt';
import {
  aimPicture,
  edgesPicture,
  ringsPicture,
  scalePicture,
  sizesPicture,
  touchingPicture,
} from './GuidePictures';

const TOPICS: { title: string; picture?: ReactElement; lines: string[] }[] = [
  {
    title: 'Take the photo',
    lines: [
      'Lay the target flat and hold the camera square-on, with the whole sheet in view.',
      'A sheet printed by this app sets its own scale and aim. For any other target, follow the next three steps.',
    ],
  },
  {
    title: 'Set the scale',
    picture: scalePicture,
    lines: [
      'Drag the two handles onto points a known distance apart, such as grid lines or a ruler, and enter that distance.',
      'The farther apart they are, the truer the scale. The magnifier shows what is under your finger.',
    ],
  },
  {
    title: 'Mark the aim, and which way is up',
    picture: aimPicture,
    lines: [
      'Tap where you aimed. For a sheet with several bulls, turn on Several bulls and tap each.',
      'Windage and elevation follow the Up arrow. If the photo is sideways or tilted, turn it under Level.',
    ],
  },
  {
    title: 'Keep to the sheet',
    picture: edgesPicture,
    lines: [
      'Under Edges, drag four handles onto the corners of the sheet. Old holes in the backer are then left out.',
      "Give the sheet's size as well, and a photo taken at an angle is flattened.",
    ],
  },
  {
    title: 'Check the holes',
    picture: ringsPicture,
    lines: [
      'Tap empty paper to add a hole, and tap a hole to remove it. Hold a hole, then drag, to move it.',
      'Pinch to zoom and drag to pan, or use the zoom button. A dashed ring with a question mark is worth a look.',
      'Everything can be undone. The list button shows the same holes without gestures.',
    ],
  },
  {
    title: 'Touching holes and flyers',
    picture: touchingPicture,
    lines: [
      'Hold a hole without dragging to open its menu: another shot here, flyer, or another bull.',
      'A flyer stays visible and counts as fired. Results show the figures with and without it.',
      'If a shot missed the sheet, mark it off the paper.',
    ],
  },
  {
    title: 'Read the results',
    picture: sizesPicture,
    lines: [
      'Extreme spread runs centre to centre between the two widest shots. Group size adds one bullet diameter.',
      'Windage and elevation run from your aim to the centre of the group. The scope correction says which way to dial.',
    ],
  },
];

export function Guide(): ReactElement[] {
  return TOPICS.map(({ title, picture, lines }) => (
    <Card key={title} testID="topic">
      <Txt role="heading" look="cardTitle">
        {title}
      </Txt>
      {picture}
      {lines.map((line) => (
        <Txt key={line}>{line}</Txt>
      ))}
    </Card>
  ));
}
