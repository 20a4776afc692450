import { AmmunitionScreen } from '@/app/screens/gear/AmmunitionScreen';
import { AmmunitionFormScreen } from '@/app/screens/gear/AmmunitionFormScreen';
import { CostsScreen } from '@/app/screens/gear/CostsScreen';
import { EntryFormScreen } from '@/app/screens/gear/EntryFormScreen';
import { FirearmScreen } from '@/app/screens/gear/FirearmScreen';
import { FirearmFormScreen } from '@/app/screens/gear/FirearmFormScreen';
import { GearHistoryScreen } from '@/app/screens/gear/GearHistoryScreen';
import { OpeningFormScreen } from '@/app/screens/gear/OpeningFormScreen';
import { SessionScreen } from '@/app/screens/gear/SessionScreen';
import { SessionFormScreen } from '@/app/screens/gear/SessionFormScreen';
import { SessionsScreen } from '@/app/screens/gear/SessionsScreen';
import { TaskFormScreen } from '@/app/screens/gear/TaskFormScreen';
import { Stack } from './stack';

export const gearRoutes = (
  <>
    <Stack.Screen name="Ammunition" component={AmmunitionScreen} />
    <Stack.Screen name="AmmunitionForm" component={AmmunitionFormScreen} />
    <Stack.Screen name="Costs" component={CostsScreen} />
    <Stack.Screen name="EntryForm" component={EntryFormScreen} />
    <Stack.Screen name="Firearm" component={FirearmScreen} />
    <Stack.Screen name="FirearmForm" component={FirearmFormScreen} />
    <Stack.Screen name="GearHistory" component={GearHistoryScreen} />
    <Stack.Screen name="OpeningForm" component={OpeningFormScreen} />
    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="SessionForm" component={SessionFormScreen} />
    <Stack.Screen name="Sessions" component={SessionsScreen} />
    <Stack.Screen name="TaskForm" component={TaskFormScreen} />
  </>
);
