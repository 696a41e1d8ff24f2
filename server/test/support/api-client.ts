export interface ApiResponse {
    status: number;
    headers: Headers;
    body: any;
}

/** Calls the server over HTTP. A Uint8Array body is sent as bytes, and any other body as JSON. */
export class ApiClient {
    constructor(
        private readonly baseUrl: string,
        private readonly token?: string,
    ) {}

    get = (path: string) => this.sendRequest('GET', path);
    head = (path: string) => this.sendRequest('HEAD', path);
    post = (path: string, body?: unknown) => this.sendRequest('POST', path, body);
    put = (path: string, body?: unknown) => this.sendRequest('PUT', path, body);
    patch = (path: string, body?: unknown) => this.sendRequest('PATCH', path, body);
    delete = (path: string, body?: unknown) => this.sendRequest('DELETE', path, body);

    /** Follows `nextCursor` to the end of a list. */
    async getAllItems(path: string): Promise<any[]> {
        const url = new URL(path, this.baseUrl);
        const items = [];
        for (;;) {
            const {body} = await this.get(url.href);
            items.push(...body.items);
            if (body.nextCursor === null) {
                return items;
            }
            url.searchParams.set('cursor', body.nextCursor);
        }
    }

    async sendRequest(method: string, path: string, body?: unknown): Promise<ApiResponse> {
        const isBinary = body instanceof Uint8Array;
        const response = await fetch(new URL(path, this.baseUrl), {
            method,
            headers: {
                ...(this.token && {authorization: `Bearer ${this.token}`}),
                ...(body !== undefined && {'content-type': isBinary ? 'application/octet-stream' : 'application/json'}),
            },
            body: isBinary ? body : JSON.stringify(body),
            redirect: 'manual',
        });
        const text = await response.text();
        const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
        return {status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text};
    }
}
