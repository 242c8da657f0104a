import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';
import { App } from './src/app';
import type { Device } from './src/device/device';
import { phoneServices } from './src/device/phone';

const { apiUrl } = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);

// No ad network is chosen yet, so the release app offers no ads.
const device: Device = { ...phoneServices(), server: { baseURL: apiUrl }, rewardedAd: null };

registerRootComponent(() => createElement(App, { device }));
