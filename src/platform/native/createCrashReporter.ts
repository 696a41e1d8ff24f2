import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../CrashReporter';

function dropReport(): void {}

export function createCrashReporter(): CrashReporter {
    // A build without Firebase credentials has no Firebase app, and getCrashlytics() would throw.
    if (getApps().length === 0) {
        return {setUserId: dropReport, recordError: dropReport};
    }
    // This call also installs the handler for uncaught JavaScript errors.
    const crashlytics = getCrashlytics();
    return {
        setUserId(userId) {
            setUserId(crashlytics, userId ?? '').catch(dropReport);
        },
        recordError: error => recordError(crashlytics, error),
    };
}
