import openApiDocument from '../../openapi.json' with {type: 'json'};

/** Every route of the API, such as `GET /users/{id}`. CI fails when the OpenAPI document is stale. */
export const API_ROUTES = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
);

export function splitRoute(route: string) {
    const [method, path] = route.split(' ') as [string, string];
    return {method, path};
}
