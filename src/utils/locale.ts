/** The app's text is English, so numbers and dates do not follow the device's language. */
export const LOCALE = 'en-US';
