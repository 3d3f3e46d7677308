import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import App from './App';
import {name as appName} from './app.json';
import nativeDevice from './src/device/native/nativeDevice';
import createHttpBackend from './src/utils/createHttpBackend';

if (!Config.SERVER_URL) {
  throw new Error(
    'SERVER_URL is not set. Copy .env.example to .env and rebuild the app.',
  );
}

const services = {
  backend: createHttpBackend(Config.SERVER_URL),
  clock: Date,
  device: nativeDevice,
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
