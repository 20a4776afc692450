import { TargetListScreen } from '@/app/screens/TargetListScreen';
import { Stack } from './stack';

export const compareRoutes = (
  <>
    <Stack.Screen name="TargetList" component={TargetListScreen} />
  </>
);
