import Ionicons from '@expo/vector-icons/Ionicons';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionGate } from './account/session-gate';
import type { Device } from './device/device';
import { DeviceContext } from './device/use-device';
import { i18n } from './i18n/i18n';
import { TITLE_FONT, useColors } from './ui/theme';

export function App({ device }: { device: Device }): ReactElement {
  const [fontsLoaded, fontError] = useFonts({ [TITLE_FONT]: Literata_600SemiBold, ...Ionicons.font });
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().paper }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DeviceContext value={device}>{(fontsLoaded || fontError) && <SessionGate />}</DeviceContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
