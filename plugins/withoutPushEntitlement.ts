import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the entitlement that expo-notifications adds; local notifications do not need it.
 * Mods run in reverse order, so this plugin must precede expo-notifications in app.json.
 */
export default function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}
