import {configure} from '@testing-library/react-native';

// React Native loads its modules on first use, and with an empty cache Jest compiles them during a wait.
configure({asyncUtilTimeout: 10_000});
