import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AnalyzeScreen } from '@/app/screens/AnalyzeScreen';
import { GearScreen } from '@/app/screens/GearScreen';
import { MoreScreen } from '@/app/screens/MoreScreen';
import { ProgressScreen } from '@/app/screens/ProgressScreen';
import { TargetsScreen } from '@/app/screens/TargetsScreen';
import { Icon } from '@/components/shared/Icon';
import type { IconName } from '@/components/shared/Icon';
import { useTaskStatuses } from '@/hooks/gear/useTaskStatuses';
import { palette } from '@/theme/palette';
import { faces } from '@/theme/typography';
import type { TabRoutes } from '@/types/navigation.types';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

const icon = (name: IconName): BottomTabNavigationOptions => ({
  tabBarIcon: ({ color }) => <Icon name={name} color={color} size={26} />,
});

export function Tabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const due = useTaskStatuses()?.filter((status) => status.due).length;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.navy,
        tabBarInactiveTintColor: palette.deepGrey,
        tabBarActiveBackgroundColor: palette.paleSky,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
      }}
    >
      <Tab.Screen name="Analyze" component={AnalyzeScreen} options={icon('center-focus-strong')} />
      <Tab.Screen name="Targets" component={TargetsScreen} options={icon('adjust')} />
      <Tab.Screen
        name="Gear"
        component={GearScreen}
        options={{
          ...icon('inventory-2'),
          ...(due && { tabBarBadge: due, tabBarAccessibilityLabel: `Gear, ${due} due` }),
        }}
      />
      <Tab.Screen name="Progress" component={ProgressScreen} options={icon('show-chart')} />
      <Tab.Screen name="More" component={MoreScreen} options={icon('more-horiz')} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.offWhite, borderTopWidth: 0 },
  label: { fontFamily: faces.medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: faces.bold, backgroundColor: palette.deepRed, color: palette.white },
});
