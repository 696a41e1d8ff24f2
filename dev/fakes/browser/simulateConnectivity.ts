import type {FakeNetworkStatus} from '../FakeNetworkStatus';

function interceptFetch(network: FakeNetworkStatus, apiUrl: string): void {
    const browserFetch = window.fetch.bind(window);
    window.fetch = (input, init) => {
        const request = new Request(input, init);
        if (!request.url.startsWith(apiUrl)) {
            return browserFetch(request);
        }
        const controller = new AbortController();
        const unsubscribe = network.subscribe(isOnline => {
            if (!isOnline) {
                controller.abort(new TypeError('Network request failed'));
            }
        });
        const signal = AbortSignal.any([request.signal, controller.signal]);
        return browserFetch(request, {signal}).finally(unsubscribe);
    };
}

function interceptWebSocket(network: FakeNetworkStatus, apiUrl: string): void {
    const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/ws`;
    window.WebSocket = class extends window.WebSocket {
        constructor(url: string | URL, protocols?: string | string[]) {
            super(url, protocols);
            if (this.url.startsWith(socketUrl)) {
                const unsubscribe = network.subscribe(isOnline => {
                    if (!isOnline) {
                        this.close();
                    }
                });
                this.addEventListener('close', unsubscribe);
            }
        }
    };
}

/** Makes `network` follow the browser's connectivity, and makes traffic to `apiUrl` fail while it is offline. */
export function simulateConnectivity(network: FakeNetworkStatus, apiUrl: string): void {
    network.setOnline(navigator.onLine);
    window.addEventListener('online', () => network.setOnline(true));
    window.addEventListener('offline', () => network.setOnline(false));
    interceptFetch(network, apiUrl);
    interceptWebSocket(network, apiUrl);
}
