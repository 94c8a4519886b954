import { Stack } from '../navigation';
import { AboutScreen } from './AboutScreen';
import { LogoScreen } from './LogoScreen';
import { SchoolNameScreen } from './SchoolNameScreen';
import { SchoolYearScreen } from './SchoolYearScreen';
import { SettingsScreen } from './SettingsScreen';
import { TermDatesScreen } from './TermDatesScreen';

export type SettingsRoutes = {
  Settings: undefined;
  SchoolName: undefined;
  Logo: undefined;
  TermDates: undefined;
  SchoolYear: undefined;
  About: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="SchoolName" component={SchoolNameScreen} />
    <Stack.Screen name="Logo" component={LogoScreen} />
    <Stack.Screen name="TermDates" component={TermDatesScreen} />
    <Stack.Screen name="SchoolYear" component={SchoolYearScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
