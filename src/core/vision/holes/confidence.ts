/** A hole under this confidence is drawn as doubtful. */
export const DOUBTFUL_BELOW = 0.8;
/** With no shot count to go by, a candidate is reported when it is more likely a hole than not. */
export const REPORTED_FROM = 0.5;
/** A candidate under this is not used even to make up the shot count. */
export const PLAUSIBLE_FROM = 0.12;

// From a logistic fit on generated scenes.
const WEIGHT_OF_HEIGHT = 3.4;
const WEIGHT_OF_COVER = 0.86;
// Real photos have far more clutter for each hole than those scenes, so the odds are set on real photos.
const EVEN_ODDS_EVIDENCE = 3.4;
const ODDS_PER_EVIDENCE = 1.4;

const EVEN_ODDS_BESIDE = 0.4;
const ODDS_PER_HEIGHT_BESIDE = 12;

const chanceAt = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

/** Cover counts most: a torn hole has a low, wide peak, yet leaves no doubt that a bullet passed there. */
export function chanceOfHole(height: number, cover: number): number {
  const coverOdds = cover / Math.max(1 - cover, 0.001);
  const evidence = WEIGHT_OF_HEIGHT * height + WEIGHT_OF_COVER * Math.log(coverOdds);
  return chanceAt(ODDS_PER_EVIDENCE * (evidence - EVEN_ODDS_EVIDENCE));
}

/** That a peak beside a higher one is a shot of its own. The other shot would explain the cover. */
export const chanceOfOwnShot = (height: number): number =>
  chanceAt(ODDS_PER_HEIGHT_BESIDE * (height - EVEN_ODDS_BESIDE));
