import type {components, paths} from '../definitions/api';

/** The generated schemas of the server's OpenAPI file, by name. */
export type Schemas = components['schemas'];

/** The JSON body of an operation. Example: `RequestBody<'/me', 'patch'>`. */
export type RequestBody<Path extends keyof paths, Method extends keyof paths[Path]> = paths[Path][Method] extends {
    requestBody: {content: {'application/json': infer Body}};
}
    ? Body
    : never;
