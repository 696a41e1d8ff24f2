export interface DeviceInformation {
    /** Semantic version, such as `1.4.0`. */
    appVersion: string;
    buildNumber: string;
    model: string;
    systemName: string;
    systemVersion: string;
}
