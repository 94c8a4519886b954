export type SettingsRoutes = {
  Settings: undefined;
  TermDates: undefined;
};

export const settingsScreens = <></>;
