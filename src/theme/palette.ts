/** Every pairing of text and ground that the components make has a contrast of 4.5 or more. */
export const palette = {
  navy: '#023047',
  deepNavy: '#011E2D',
  aqua: '#219DBB',
  deepAqua: '#0F6A80',
  sky: '#8DC9E5',
  paleSky: '#D6ECF6',
  orange: '#FA8400',
  deepOrange: '#9A4B00',
  yellow: '#FFB603',
  green: '#00FF6C',
  deepGreen: '#006B30',
  paleRed: '#FF9A90',
  deepRed: '#BD0000',
  white: '#FFFFFF',
  offWhite: '#FAFAF8',
  lightGrey: '#E7E7E7',
  midGrey: '#7F7C7F',
  deepGrey: '#5E5B5E',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;

/** What content sits on: list screens are navy; forms, dialogs and tool bars are light. */
export type Ground = 'navy' | 'light';
export type Tone = 'main' | 'muted' | 'accent' | 'good' | 'caution' | 'bad';
export type Inks = Record<Tone | 'ground' | 'card' | 'rule', string>;

export const inks: Record<Ground, Inks> = {
  navy: {
    ground: palette.navy,
    card: 'rgba(255, 255, 255, 0.1)',
    rule: 'rgba(255, 255, 255, 0.15)',
    main: palette.white,
    muted: 'rgba(255, 255, 255, 0.75)',
    accent: palette.sky,
    good: palette.green,
    caution: palette.yellow,
    bad: palette.paleRed,
  },
  light: {
    ground: palette.lightGrey,
    card: palette.white,
    rule: '#D4D4D4',
    main: palette.navy,
    muted: palette.deepGrey,
    accent: palette.deepAqua,
    good: palette.deepGreen,
    caution: palette.deepOrange,
    bad: palette.deepRed,
  },
};
