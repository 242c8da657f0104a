import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { Platform } from 'react-native';

// The phone's libraries fail as soon as a browser loads them, so each side loads only its own.
const DevApp = lazy(() => (Platform.OS === 'web' ? import('./preview/preview-app') : import('./phone-app')));

registerRootComponent(() => createElement(DevApp));
