import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/account.types';
import type { AnalyzeRoutes } from './routes/analyze.types';
import type { CompareRoutes } from './routes/compare.types';
import type { GearRoutes } from './routes/gear.types';

export type TabRoutes = Record<'Analyze' | 'Targets' | 'Gear' | 'Progress' | 'More', undefined>;

export type Routes = AnalyzeRoutes &
  GearRoutes &
  CompareRoutes &
  AccountRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined; PrintTargets: undefined };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
