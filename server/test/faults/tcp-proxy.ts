import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';
import {noop} from 'es-toolkit';
import {onTestFinished} from 'vitest';

/** Forwards a loopback port to `targetUrl` until the test ends. During an outage it resets every connection. */
export async function startTcpProxy(targetUrl: string) {
    const target = new URL(targetUrl);
    const clients = new Set<Socket>();
    let isAvailable = true;

    const listener = createServer(client => {
        client.on('error', noop);
        if (!isAvailable) {
            client.resetAndDestroy();
            return;
        }
        const upstream = connect(Number(target.port || 5432), target.hostname).on('error', () => client.destroy());
        clients.add(client);
        client.on('close', () => {
            clients.delete(client);
            upstream.destroy();
        });
        client.pipe(upstream).pipe(client);
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');

    function startOutage() {
        isAvailable = false;
        clients.forEach(client => client.destroy());
    }

    onTestFinished(() => {
        startOutage();
        listener.close();
    });
    const url = new URL(targetUrl);
    url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
    return {url: url.href, startOutage, endOutage: () => (isAvailable = true)};
}
