import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { BackupRoutes } from './backup/routes';
import type { BehaviourRoutes } from './behaviours/routes';
import type { BillingRoutes } from './billing/routes';
import type { ClassRoutes } from './classes/routes';
import type { HeatmapRoutes } from './heatmap/routes';
import type { HistoryRoutes } from './history/routes';
import type { InsightRoutes } from './insights/routes';
import type { LogRoutes } from './logs/routes';
import type { ReportRoutes } from './reports/routes';
import type { RosterRoutes } from './roster/routes';
import type { SettingsRoutes } from './settings/routes';

type Routes = BackupRoutes &
  BehaviourRoutes &
  BillingRoutes &
  ClassRoutes &
  HeatmapRoutes &
  HistoryRoutes &
  InsightRoutes &
  LogRoutes &
  ReportRoutes &
  RosterRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const Stack = createNativeStackNavigator<Routes>();

type RootStack = typeof Stack;

declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
  interface RootNavigator extends RootStack {}
}

/** For a route that renders a `Sheet`. Leave it with `replace`: iOS cannot push over a modal. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
  contentStyle: { backgroundColor: 'transparent' },
};
