export interface Calibre {
  name: string;
  bulletDiameterIn: number;
}

/** Name, bullet diameter, and the other ways that people write it. */
const TABLE: [string, number, ...string[]][] = [
  ['.177 air', 0.177, '177', '177 pellet'],
  ['.17 HMR', 0.172, '17'],
  ['.204 Ruger', 0.204, '204'],
  ['.22 air', 0.217, '5.5', '22 pellet'],
  ['.22 LR', 0.223, '22', '22 long rifle', '22 lfB'],
  ['.22 WMR', 0.224, '22 mag'],
  ['.22 Hornet', 0.224],
  ['.222 Rem', 0.224],
  ['.223 Rem', 0.224, '223 Wylde'],
  ['5.56 NATO', 0.224, '5.56x45'],
  ['.22-250 Rem', 0.224],
  ['.224 Valkyrie', 0.224, '224'],
  ['.243 Win', 0.243],
  ['6mm ARC', 0.243],
  ['6mm BR', 0.243, '6 BR Norma'],
  ['6mm Creedmoor', 0.243, '6 CM', '6 Creed'],
  ['6mm Dasher', 0.243],
  ['6mm PPC', 0.243],
  ['.25 air', 0.25, '25 pellet'],
  ['.25-06 Rem', 0.257],
  ['.260 Rem', 0.264],
  ['6.5 Creedmoor', 0.264, '6.5 CM', '6.5 Creed', '6.5 Creedmore'],
  ['6.5 Grendel', 0.264],
  ['6.5 PRC', 0.264],
  ['6.5×47 Lapua', 0.264, '6.5x47'],
  ['6.5×55 Swedish', 0.264, '6.5x55', '6.5x55 SE'],
  ['.270 Win', 0.277],
  ['7mm-08 Rem', 0.284],
  ['7mm PRC', 0.284],
  ['7mm Rem Mag', 0.284, '7 RM'],
  ['.284 Win', 0.284],
  ['.300 Blackout', 0.308, '300 BLK', '300 AAC', '300 AAC Blackout'],
  ['.30-30 Win', 0.308],
  ['.308 Win', 0.308],
  ['7.62 NATO', 0.308, '7.62x51'],
  ['.30-06 Springfield', 0.308, '7.62x63'],
  ['.300 Win Mag', 0.308, '300 WM'],
  ['.300 WSM', 0.308],
  ['.300 PRC', 0.308],
  ['7.62×39', 0.311],
  ['7.62×54R', 0.311, '7.62x54'],
  ['.303 British', 0.311, '303'],
  ['8×57 Mauser', 0.323, '8x57', '8x57 IS', '8mm Mauser'],
  ['.338 Lapua Mag', 0.338, '338', '338 Lapua', '338 LM'],
  ['.380 ACP', 0.355, '380', '380 Auto'],
  ['9mm Luger', 0.355, '9mm', '9x19', '9mm Para', '9mm Parabellum', '9x19 Parabellum'],
  ['.38 Special', 0.357, '38', '38 Spl'],
  ['.357 Magnum', 0.357, '357'],
  ['9.3×62', 0.366],
  ['.375 H&H', 0.375, '375', '375 H&H Mag'],
  ['.40 S&W', 0.4, '40'],
  ['10mm Auto', 0.4, '10mm'],
  ['.44 Magnum', 0.429, '44'],
  ['.45 ACP', 0.452, '45', '45 Auto'],
  ['.45 Colt', 0.452, '45 LC'],
  ['.45-70 Govt', 0.458, '45-70'],
  ['.50 BMG', 0.51, '50', '12.7x99'],
];

export const CALIBRES: Calibre[] = TABLE.map(([name, bulletDiameterIn]) => ({ name, bulletDiameterIn }));

const MAKERS_AND_UNITS = /winchester|win|remington|rem|springfield|sprg|nato|calib(?:er|re)|cal|mm/g;

const spelling = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*0(?=[.,])/, '')
    // Points are dropped below, and 4.5 mm is not .45.
    .replace(/^\s*4[.,]5(?!\d)/, '177')
    .replace(/[×*]/g, 'x')
    .replace(/magnum/g, 'mag')
    .replace(MAKERS_AND_UNITS, '')
    .replace(/[\s.,&()"'’”–-]/g, '');

const BY_SPELLING = new Map(
  TABLE.flatMap(([name, bulletDiameterIn, ...others]) =>
    [name, ...others].map((text): [string, Calibre] => [spelling(text), { name, bulletDiameterIn }]),
  ),
);

export const calibreOf = (text: string): Calibre | null => BY_SPELLING.get(spelling(text)) ?? null;

/** Equal for two ways of writing one cartridge, also one that is not in the table. Empty for none. */
export const calibreKey = (text: string): string => calibreOf(text)?.name ?? spelling(text);

export const bulletDiameterOf = (text: string): number | null => calibreOf(text)?.bulletDiameterIn ?? null;

/** Cartridges that begin as the text does. */
export function calibresLike(text: string): string[] {
  const start = spelling(text);
  const like = [...BY_SPELLING].filter(([spelt]) => start && spelt.startsWith(start));
  return [...new Set(like.map(([, { name }]) => name))];
}
