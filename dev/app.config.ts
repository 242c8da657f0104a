import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { baseConfig } from '../app/config/base-config';

export default function devConfig(): ExpoConfig {
  return {
    ...baseConfig('../app/assets'),
    platforms: ['ios', 'android', 'web'],
  };
}
