import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { APP_NAME } from '@/constants/app';
import { palette } from '@/theme/palette';
import { accountRoutes } from './accountRoutes';
import { analyzeRoutes } from './analyzeRoutes';
import { compareRoutes } from './compareRoutes';
import { gearRoutes } from './gearRoutes';
import { printRoutes } from './printRoutes';
import { Stack } from './stack';
import { Tabs } from './Tabs';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.navy } };

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => APP_NAME }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {analyzeRoutes}
        {compareRoutes}
        {gearRoutes}
        {printRoutes}
        {accountRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
