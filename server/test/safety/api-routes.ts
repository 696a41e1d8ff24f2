import {OPERATIONS} from '../support/openapi-document.js';

/** Every route of the API, such as `GET /users/{id}`. CI fails when the OpenAPI document is stale. */
export const API_ROUTES = OPERATIONS.map(({method, path}) => `${method} ${path}`);

export function splitRoute(route: string) {
    const [method, path] = route.split(' ') as [string, string];
    return {method, path};
}
