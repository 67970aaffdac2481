import 'react-native-get-random-values';
import {createApp} from './src/createApp';
import {createNativePlatform} from './src/platform/native';
import {registerApp} from './src/platform/native/registerApp';

const app = createApp({
  platform: createNativePlatform(),
  // babel.config.js validates and inlines it.
  apiUrl: process.env.VESTLINE_API_URL,
});

registerApp(app);
