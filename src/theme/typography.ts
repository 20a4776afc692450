import { RobotoSlab_400Regular } from '@expo-google-fonts/roboto-slab/400Regular';
import { RobotoSlab_500Medium } from '@expo-google-fonts/roboto-slab/500Medium';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';

export const faces = { regular: 'SlabRegular', medium: 'SlabMedium', bold: 'SlabBold' } as const;

export const fontFiles = {
  [faces.regular]: RobotoSlab_400Regular,
  [faces.medium]: RobotoSlab_500Medium,
  [faces.bold]: RobotoSlab_700Bold,
};

export const textStyles = {
  figure: { fontFamily: faces.bold, fontSize: 30 },
  title: { fontFamily: faces.bold, fontSize: 24 },
  heading: { fontFamily: faces.bold, fontSize: 20 },
  cardTitle: { fontFamily: faces.bold, fontSize: 18 },
  strong: { fontFamily: faces.medium, fontSize: 16 },
  body: { fontFamily: faces.regular, fontSize: 16 },
  label: { fontFamily: faces.medium, fontSize: 14 },
  secondary: { fontFamily: faces.regular, fontSize: 14 },
  caption: { fontFamily: faces.regular, fontSize: 12 },
} as const;

export type TextLook = keyof typeof textStyles;
