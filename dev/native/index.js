import 'react-native-get-random-values';
import {createApp} from '../../src/createApp';
import {createNativePlatform} from '../../src/platform/native';
import {registerApp} from '../../src/platform/native/registerApp';
import {createFakeBluetooth} from '../standIns/fakeBluetooth';
import {createDevMenuVest} from './devMenuVest';

const bluetooth = createFakeBluetooth(createDevMenuVest());

registerApp(
  createApp({
    platform: {...createNativePlatform(), bluetooth},
    apiUrl: process.env.VESTLINE_API_URL,
  }),
);
