/** A hole under this confidence is drawn as doubtful. */
export const DOUBTFUL_BELOW = 0.8;
/** With no shot count to go by, a candidate is reported when it is more likely a hole than not. */
export const REPORTED_FROM = 0.5;
/** A candidate under this is not used even to make up the shot count. */
export const PLAUSIBLE_FROM = 0.12;

// A logistic curve from the height of a peak to "is a real hole", chosen from labelled photos.
const EVEN_ODDS_PEAK = 0.47;
const STEEPNESS = 20;

export const confidenceOf = (peak: number): number => 1 / (1 + Math.exp(STEEPNESS * (EVEN_ODDS_PEAK - peak)));
