import { CompareByScreen } from '@/app/screens/CompareByScreen';
import { CompareTargetsScreen } from '@/app/screens/CompareTargetsScreen';
import { TargetListScreen } from '@/app/screens/TargetListScreen';
import { Stack } from './stack';

export const compareRoutes = (
  <>
    <Stack.Screen name="TargetList" component={TargetListScreen} />
    <Stack.Screen name="CompareTargets" component={CompareTargetsScreen} />
    <Stack.Screen name="CompareBy" component={CompareByScreen} />
  </>
);
