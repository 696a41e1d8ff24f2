export interface Configuration {
    /** Base URL of the server, without a trailing slash. */
    apiUrl: string;
}
