import { BullsScreen } from '@/app/screens/BullsScreen';
import { CalibrationScreen } from '@/app/screens/CalibrationScreen';
import { CameraScreen } from '@/app/screens/CameraScreen';
import { HelpScreen } from '@/app/screens/HelpScreen';
import { HolesScreen } from '@/app/screens/HolesScreen';
import { OpenTargetScreen } from '@/app/screens/OpenTargetScreen';
import { ResultsScreen } from '@/app/screens/ResultsScreen';
import { SetupScreen } from '@/app/screens/SetupScreen';
import { Stack } from './stack';

// Two sheets can be open at once, as when a comparison leads from one to another.
const sheetOf = ({ params }: { params: { sheetId: string } }): string => params.sheetId;
// iOS would take a drag across the photo for a swipe back.
const onPhoto = { gestureEnabled: false };

export const analyzeRoutes = (
  <>
    <Stack.Screen name="Camera" component={CameraScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="OpenTarget" component={OpenTargetScreen} options={{ animation: 'none' }} />
    <Stack.Screen name="Setup" component={SetupScreen} getId={sheetOf} />
    <Stack.Screen name="Calibration" component={CalibrationScreen} getId={sheetOf} options={onPhoto} />
    <Stack.Screen name="Bulls" component={BullsScreen} getId={sheetOf} />
    <Stack.Screen name="Holes" component={HolesScreen} getId={sheetOf} options={onPhoto} />
    <Stack.Screen name="Results" component={ResultsScreen} getId={sheetOf} />
  </>
);
