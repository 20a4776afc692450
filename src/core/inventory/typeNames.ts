export const FIREARM_TYPES = { rifle: 'Rifle', pistol: 'Pistol', shotgun: 'Shotgun', other: 'Other' };
export const AMMUNITION_TYPES = { factory: 'Factory', handload: 'Handload' };

export const optionsOf = (names: Record<string, string>): { value: string; label: string }[] =>
  Object.entries(names).map(([value, label]) => ({ value, label }));
