/** A hole under this confidence is drawn as doubtful. */
export const DOUBTFUL_BELOW = 0.8;
/** With no shot count to go by, a candidate is reported when it is more likely a hole than not. */
export const REPORTED_FROM = 0.5;
/** A candidate under this is not used even to make up the shot count. */
export const PLAUSIBLE_FROM = 0.12;

const chanceAt = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));
// Beyond 5,000 to 1, a network's odds say no more.
export const logOddsOf = (chance: number): number => Math.log((chance + 0.0002) / (1.0002 - chance));

// Real photos have far more clutter for each hole than the training scenes, so the odds are set on real photos.
const EVEN_ODDS_EVIDENCE = 2.9;
const ODDS_PER_EVIDENCE = 0.9;

/** That a mark is a bullet hole, from the inspector's highest cover in it and the scout's highest heat. */
export const chanceOfHole = (cover: number, heat: number): number =>
  chanceAt(ODDS_PER_EVIDENCE * (logOddsOf(cover) + logOddsOf(heat) - EVEN_ODDS_EVIDENCE));

/** One of several shots that were arranged in an opening. */
interface Neighbour {
  /** The plainest has 1. */
  rank: number;
  /** How many shots the inspector expects there beyond this one. */
  surplus: number;
  /** From the nearest plainer shot, in bullet widths. */
  apart: number;
  focus: number;
}

// From a logistic fit on generated and real holes. A second shot needs the most proof, since a tear can pass for one.
const WEIGHTS = { focus: 11, apart: 4.4, surplus: 0.3, overRank: -10 };
const EVEN_ODDS_BESIDE = 6.3;
const FULLY_APART = 1.2;
/** Under this, a shot may well be there, but not just where it was put. */
const LEAST_CONFIDENT_FOCUS = 0.65;

/** That such a shot is one of its own, and lies where it was put. */
export function chanceOfOwnShot({ rank, surplus, apart, focus }: Neighbour): number {
  const evidence =
    WEIGHTS.focus * focus +
    WEIGHTS.apart * Math.min(apart, FULLY_APART) +
    WEIGHTS.surplus * surplus +
    WEIGHTS.overRank / rank;
  return Math.min(chanceAt(evidence - EVEN_ODDS_BESIDE), DOUBTFUL_BELOW + focus - LEAST_CONFIDENT_FOCUS);
}
