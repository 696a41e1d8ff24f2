import {Logger} from '@nestjs/common';
import {ApiException} from '../../common/api-error.js';

const logger = new Logger('MediaStorage');

/** Reports any failure as 503, which tells the client that the same request can be repeated later. */
export async function runStorageOperation<Result>(name: string, operation: () => Promise<Result>): Promise<Result> {
    try {
        return await operation();
    } catch (error) {
        logger.error({err: error}, `media storage ${name} failed`);
        throw new ApiException('storage_unavailable', `media storage ${name} failed`);
    }
}
