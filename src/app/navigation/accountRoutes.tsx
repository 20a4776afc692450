import { AccountScreen } from '@/app/screens/AccountScreen';
import { Stack } from './stack';

export const accountRoutes = <Stack.Screen name="Account" component={AccountScreen} />;
