import {createNativePlatform} from './src/platform/native/createNativePlatform';
import {startApp} from './src/startApp';

startApp(createNativePlatform());
