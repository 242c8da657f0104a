import { omit } from 'es-toolkit';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** Reminders are local, but expo-notifications asks for push, which a free Apple account cannot sign. */
export function withoutPush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => ({
    ...mod,
    modResults: omit(mod.modResults, ['aps-environment']),
  }));
}

/** Prebuild finds the dev client in the shared node_modules and asks for its sake, though only `dev` links it. */
export function withoutLocalNetwork(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (mod) => ({
    ...mod,
    modResults: omit(mod.modResults, ['NSLocalNetworkUsageDescription', 'NSBonjourServices']),
  }));
}
