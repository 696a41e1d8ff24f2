import type {CrashReporter} from '../../src/platform/CrashReporter';

export class FakeCrashReporter implements CrashReporter {
    userId: string | null = null;
    readonly errors: Error[] = [];

    setUserId(userId: string | null): void {
        this.userId = userId;
    }

    recordError(error: Error): void {
        this.errors.push(error);
    }
}
