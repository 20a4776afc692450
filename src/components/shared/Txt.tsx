import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';
import { useInks } from '@/theme/ground';
import type { Tone } from '@/theme/palette';
import { textStyles } from '@/theme/typography';
import type { TextLook } from '@/theme/typography';

interface Props extends TextProps {
  look?: TextLook;
  tone?: Tone;
  centred?: boolean;
}

export function Txt({ look = 'body', tone = 'main', centred, style, ...text }: Props): ReactElement {
  const color = useInks()[tone];
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      // On the web a long word would otherwise widen its row, and never break.
      style={[textStyles[look], { color, minWidth: 0 }, centred && { textAlign: 'center' }, style]}
    />
  );
}
