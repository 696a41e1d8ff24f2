import type {Config} from '../../config/config.js';
import {DirectoryMediaStorage} from './directory-media-storage.js';
import type {MediaStorage} from './media-storage.js';
import {S3MediaStorage} from './s3-media-storage.js';

export function createMediaStorage({env}: Config): MediaStorage {
    if (env.S3_BUCKET === undefined) {
        return new DirectoryMediaStorage(env.MEDIA_DIRECTORY);
    }
    const {S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey} = env;
    return new S3MediaStorage({
        bucket: env.S3_BUCKET,
        region: env.S3_REGION,
        endpoint: env.S3_ENDPOINT,
        credentials: accessKeyId && secretAccessKey ? {accessKeyId, secretAccessKey} : undefined,
    });
}
