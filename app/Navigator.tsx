import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { DialogHost } from '@/components/ui/DialogHost';
import { usePalette } from '@/contexts/palette';
import { darkPalette } from '@/theme/palette';

import { backupScreens } from './backup/routes';
import { behaviourScreens } from './behaviours/routes';
import { billingScreens } from './billing/routes';
import { classScreens } from './classes/routes';
import { heatmapScreens } from './heatmap/routes';
import { historyScreens } from './history/routes';
import { insightScreens } from './insights/routes';
import { logScreens } from './logs/routes';
import { Stack } from './navigation';
import { reportScreens } from './reports/routes';
import { rosterScreens } from './roster/routes';
import { settingsScreens } from './settings/routes';

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <DialogHost>{children}</DialogHost>;
}

export function Navigator(): ReactNode {
  const palette = usePalette();
  const baseTheme = palette === darkPalette ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {classScreens}
        {rosterScreens}
        {logScreens}
        {historyScreens}
        {insightScreens}
        {heatmapScreens}
        {reportScreens}
        {behaviourScreens}
        {backupScreens}
        {billingScreens}
        {settingsScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
