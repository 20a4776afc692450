// Written by training/sampleTarget.ts, which also draws the photo. Points are in its pixels.
export const SAMPLE_TARGET = {
  width: 1200,
  height: 1600,
  pxPerInch: 130,
  aim: { x: 600, y: 800 },
  bulletDiameterIn: 0.308,
  distanceYd: 100,
  holes: [
    { x: 639, y: 683 },
    { x: 717, y: 657 },
    { x: 756, y: 722 },
    { x: 691, y: 722 },
    { x: 678, y: 774 },
  ],
};
