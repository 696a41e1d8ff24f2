import {type FirebaseApp, getApps} from '@react-native-firebase/app';
import {recordError, setUserId} from '@react-native-firebase/crashlytics';

import {createCrashReporter} from '../../../src/platform/native/createCrashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => 'crashlytics',
    recordError: jest.fn(),
    setUserId: jest.fn(async () => null),
}));

describe('createCrashReporter', () => {
    const error = new Error('render failed');

    beforeEach(() => {
        jest.clearAllMocks();
        jest.mocked(getApps).mockReturnValue([{name: '[DEFAULT]'} as FirebaseApp]);
    });

    test('sends an error to Crashlytics', () => {
        createCrashReporter().recordError(error);

        expect(recordError).toHaveBeenCalledWith('crashlytics', error);
    });

    test('clears the user id with an empty string', () => {
        createCrashReporter().setUserId(null);

        expect(setUserId).toHaveBeenCalledWith('crashlytics', '');
    });

    test('drops reports in a build without Firebase credentials', () => {
        jest.mocked(getApps).mockReturnValue([]);

        createCrashReporter().recordError(error);

        expect(recordError).not.toHaveBeenCalled();
    });
});
