export const EMPTY_PAGE = {items: [], nextCursor: null};

/** A `GET /app-release` response that makes the app suggest an update. */
export const NEWER_RELEASE = {
    minimumSuggestedVersion: '99.0.0',
    iosStoreUrl: null,
    androidStoreUrl: 'https://store.example',
};
