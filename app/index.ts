import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { keepForOffline } from './src/platform/offline-copy';
import { App } from './src/shell/App';

registerRootComponent(App);
keepForOffline();
