import type {Media} from './Media';

/** A photo or video in the device's `FileStore`. */
export interface StoredFile {
    fileName: string;
    mediaType: Media['type'];
}
