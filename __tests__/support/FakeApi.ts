import type {ApiErrorBody} from '../../src/entities/ApiError';

type RequestHandler = (request: Request) => Response | Promise<Response>;

/**
 * Replaces `fetch`. A route is a method and a path, such as `GET /me`. A request to a route without a handler fails as
 * if the server were unreachable.
 */
export class FakeApi {
    private readonly handlers = new Map<string, RequestHandler>();
    private readonly requests: {route: string; request: Request}[] = [];

    constructor() {
        globalThis.fetch = async (input, init) => {
            const request = new Request(input, init);
            const route = `${request.method} ${new URL(request.url).pathname}`;
            this.requests.push({route, request});
            const handler = this.handlers.get(route);
            if (handler === undefined) {
                throw new TypeError('Network request failed');
            }
            return handler(request);
        };
    }

    setHandler(route: string, handler: RequestHandler) {
        this.handlers.set(route, handler);
    }

    setResponse(route: string, body: unknown) {
        this.setHandler(route, () => Response.json(body));
    }

    setResponses(bodyByRoute: Record<string, unknown>) {
        Object.entries(bodyByRoute).forEach(([route, body]) => this.setResponse(route, body));
    }

    setError(route: string, statusCode: number, code: ApiErrorBody['code'], details?: ApiErrorBody['details']) {
        this.setHandler(route, () => Response.json({statusCode, code, message: code, details}, {status: statusCode}));
    }

    /** Holds the route's requests until the returned function is called, which answers them with `body`. */
    deferResponse(route: string) {
        let resolveBody: (body: unknown) => void;
        const pendingBody = new Promise(resolve => (resolveBody = resolve));
        this.setHandler(route, async () => Response.json(await pendingBody));
        return (body: unknown) => resolveBody(body);
    }

    removeHandlers() {
        this.handlers.clear();
    }

    getRequests(route: string) {
        return this.requests.filter(entry => entry.route === route).map(entry => entry.request);
    }
}
