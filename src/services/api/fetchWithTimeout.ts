import {ApiError} from '../../entities/ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with an `ApiError` when the request times out or the server is unreachable. */
export async function fetchWithTimeout(request: Request, timeoutMs: number = REQUEST_TIMEOUT_MS): Promise<Response> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    request.signal.addEventListener('abort', abortRequest);
    if (request.signal.aborted) {
        abortRequest();
    }

    try {
        return await fetch(request, {signal: controller.signal});
    } catch (error) {
        if (request.signal.aborted) {
            throw error;
        }
        if (controller.signal.aborted) {
            throw new ApiError('request_timeout', `${request.method} ${request.url} timed out after ${timeoutMs} ms`);
        }
        throw new ApiError('network_unavailable', `${request.method} ${request.url} failed: ${String(error)}`);
    } finally {
        clearTimeout(timer);
        request.signal.removeEventListener('abort', abortRequest);
    }
}
