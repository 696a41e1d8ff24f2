/** Lets the browser preview, which runs on another local port, call the API and the control API. */
export const LOCAL_CORS_OPTIONS = {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Upload-Offset', 'Retry-After'],
    maxAge: 600,
};
