/** Neither method throws: a report that cannot be delivered is dropped. */
export interface CrashReporter {
    /** Tags later reports. Pass null at sign-out. */
    setUserId(userId: string | null): void;
    recordError(error: Error): void;
}
