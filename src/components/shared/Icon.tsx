import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { useInks } from '@/theme/ground';
import type { Tone } from '@/theme/palette';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ name, size = 24, tone = 'main', color }: Props): ReactElement {
  const ink = useInks()[tone];
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? ink} />;
}
