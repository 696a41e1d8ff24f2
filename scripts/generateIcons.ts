import {writeAndroidIcons, writeIosIcons} from './icons/writeAppIcons';
import {writeBarIcons} from './icons/writeBarIcons';

void Promise.all([writeBarIcons(), writeIosIcons(), writeAndroidIcons()]);
