import { Stack } from '../navigation';
import { AboutScreen } from './AboutScreen';
import { LicenceScreen, LicencesScreen, type LicenceNotice } from './LicenceScreens';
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
  Licences: undefined;
  Licence: LicenceNotice;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="SchoolName" component={SchoolNameScreen} />
    <Stack.Screen name="Logo" component={LogoScreen} />
    <Stack.Screen name="TermDates" component={TermDatesScreen} />
    <Stack.Screen name="SchoolYear" component={SchoolYearScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
    <Stack.Screen name="Licence" component={LicenceScreen} />
  </>
);
