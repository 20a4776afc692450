import { BLACK, bright, cardboard, grey, mix, vary, WHITE, type Colour } from './colour';
import type { Random } from './random';

/** How one gun's shots look on one paper and backer. Lengths are in bullet diameters. */
export interface HoleStyle {
  /** The width of the opening. Paper springs back, so it is often well under the calibre. */
  opening: number;
  lobes: number;
  jag: number;
  /** What shows through. */
  backer: Colour;
  /** What shows through some holes instead, where the backer is shot away or another target hangs behind. */
  patches: Colour | null;
  /** The darkness of the backer's own hole, or of whatever else is uneven behind the paper. */
  backerHole: number;
  shadow: { angle: number; length: number; strength: number };
  /** The ring of lead and soot that the bullet wipes onto the paper. */
  wipe: { colour: Colour; strength: number; patchiness: number };
  /** The paper's inside, which shows wherever it is torn. */
  core: Colour;
  rim: number;
  cracks: { count: number; reach: number; width: number; strength: number; darkness: number };
  /** How strongly the flaps between the cracks catch the light. */
  petals: number;
  /** How strongly the paper around the hole is dented and crumpled. */
  bruise: number;
  /** The coating that splatter paper sheds around a hit. */
  halo: { colour: Colour; radius: number } | null;
}

export type HoleKind = 'clean' | 'wiped' | 'torn' | 'closed' | 'splatter';

const backerColour = (random: Random): Colour =>
  random.weighted([
    [34, grey(random, 0, 45)],
    [13, grey(random, 45, 190)],
    [19, grey(random, 205, 255)],
    [19, cardboard(random)],
    [11, mix(cardboard(random), BLACK, random.between(0.3, 0.8))],
    [4, mix(bright(random), grey(random, 0, 255), random.between(0, 0.6))],
  ]);

function tornStyle(random: Random, paper: Colour): HoleStyle {
  return {
    opening: random.between(0.42, 0.95),
    lobes: random.between(0.05, 0.28),
    jag: random.between(0.04, 0.2),
    backer: backerColour(random),
    patches: random.chance(0.2) ? backerColour(random) : null,
    backerHole: random.chance(0.35) ? random.between(0.3, 1) : 0,
    shadow: {
      angle: random.angle(),
      length: random.scale(0.04, 0.45),
      strength: random.chance(0.7) ? random.between(0.15, 0.85) : 0,
    },
    wipe: {
      colour: vary(random, grey(random, 25, 125), 3),
      strength: random.chance(0.55) ? random.between(0.1, 0.7) : 0,
      patchiness: random.between(0.15, 0.9),
    },
    core: mix(paper, WHITE, random.between(0, 0.7)),
    rim: random.between(0.1, 1),
    cracks: {
      count: random.between(3, 10),
      reach: random.between(0.55, 1.05),
      width: random.scale(0.03, 0.09),
      strength: random.between(0.3, 1),
      darkness: random.between(0.05, 0.55),
    },
    petals: random.between(0.03, 0.35),
    bruise: random.chance(0.25) ? random.between(0.05, 0.3) : 0,
    halo: null,
  };
}

export function holeStyle(random: Random, kind: HoleKind, paper: Colour): HoleStyle {
  const torn = tornStyle(random, paper);
  const { wipe, cracks } = torn;
  switch (kind) {
    case 'torn':
      return torn;
    case 'clean':
      return {
        ...torn,
        opening: random.between(0.82, 1.05),
        lobes: random.scale(0.01, 0.16),
        jag: random.scale(0.015, 0.09),
        wipe: { ...wipe, strength: wipe.strength * 0.7 },
        cracks: { ...cracks, count: random.pick([0, 0, 0, 1, 2, 9]), reach: random.between(0.52, 0.75) },
        petals: random.pick([0, random.between(0, 0.12)]),
        bruise: 0,
        // A scanner lights a hole evenly.
        ...(random.chance(0.35) && { backerHole: 0, shadow: { ...torn.shadow, strength: 0 } }),
      };
    case 'wiped':
      return {
        ...torn,
        opening: random.between(0.2, 0.85),
        lobes: random.between(0.04, 0.35),
        jag: random.between(0.04, 0.25),
        // On a scanner the lid shows through as white as the paper.
        ...(random.chance(0.22) && { backer: paper, backerHole: 0, shadow: { ...torn.shadow, strength: 0 } }),
        wipe: { ...wipe, colour: grey(random, 10, 105), strength: random.between(0.5, 1.3) },
        cracks: { ...cracks, count: random.between(0, 12), reach: random.between(0.38, 0.8) },
        petals: random.pick([0, random.between(0, 0.2)]),
      };
    case 'closed':
      return {
        ...torn,
        opening: random.between(0.05, 0.55),
        backer: random.chance(0.6) ? grey(random, 10, 70) : torn.backer,
        wipe: { ...wipe, strength: random.between(0.02, 0.5) },
        rim: random.between(0.25, 0.9),
        cracks: {
          ...cracks,
          count: random.between(5, 11),
          reach: random.between(0.55, 1.4),
          width: random.scale(0.03, 0.1),
          strength: random.between(0.2, 0.8),
        },
        petals: random.between(0.02, 0.14),
      };
    case 'splatter':
      return {
        ...torn,
        backer: random.chance(0.6) ? grey(random, 0, 50) : torn.backer,
        halo: {
          colour: random.pick([vary(random, [215, 240, 50], 18), bright(random), grey(random, 110, 255)]),
          radius: random.between(0.62, 1.3),
        },
      };
  }
}

/** A flat-nosed pellet through card, which is then scanned or held to the light. */
export function pelletStyle(random: Random, paper: Colour): HoleStyle {
  const clean = holeStyle(random, 'clean', paper);
  return {
    ...clean,
    lobes: random.scale(0.015, 0.08),
    jag: random.between(0.025, 0.09),
    backer: random.chance(0.7) ? grey(random, 185, 275) : grey(random, 0, 40),
    patches: null,
    backerHole: 0,
    shadow: { ...clean.shadow, length: 0.06, strength: random.between(0, 0.25) },
    wipe: { ...clean.wipe, strength: clean.wipe.strength / 2 },
  };
}

/** A wadcutter cuts a hole as round as a printed dot. Without these, roundness alone would rule a hole out. */
export function wadcutterStyle(random: Random, paper: Colour): HoleStyle {
  const clean = holeStyle(random, 'clean', paper);
  return {
    ...clean,
    lobes: random.scale(0.002, 0.04),
    jag: random.scale(0.002, 0.04),
    backer: random.chance(0.4) ? grey(random, 0, 60) : clean.backer,
    rim: random.pick([0, clean.rim / 2]),
    cracks: { ...clean.cracks, count: 0 },
  };
}

export const anyHoleKind = (random: Random, onDarkPrint: boolean): HoleKind =>
  random.weighted<HoleKind>([
    [26, 'clean'],
    [onDarkPrint ? 12 : 32, 'wiped'],
    [32, 'torn'],
    [onDarkPrint ? 26 : 8, 'closed'],
    [onDarkPrint ? 11 : 1.5, 'splatter'],
  ]);
