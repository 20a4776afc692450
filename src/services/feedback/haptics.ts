import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

const STYLES = {
  add: ImpactFeedbackStyle.Medium,
  remove: ImpactFeedbackStyle.Heavy,
  move: ImpactFeedbackStyle.Light,
};

/** A device without a motor stays still. */
export const feel = (event: keyof typeof STYLES): void =>
  void impactAsync(STYLES[event]).catch(() => undefined);
