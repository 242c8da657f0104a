import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { App } from '../../app/src/app';
import type { Device } from '../../app/src/device/device';
import { phoneServices } from '../../app/src/device/phone';
import { createAskingAd } from './asking-ad';
import { devServerOn } from './dev-server';

const services = phoneServices();
const metroHost = new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

const device: Device = {
  ...services,
  server: devServerOn(metroHost),
  rewardedAd: createAskingAd(services.dialogs),
};

export default function PhoneApp(): ReactElement {
  return <App device={device} />;
}
