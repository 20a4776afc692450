import { PrintTargetsScreen } from '@/app/screens/PrintTargetsScreen';
import { Stack } from './stack';

export const printRoutes = <Stack.Screen name="PrintTargets" component={PrintTargetsScreen} />;
