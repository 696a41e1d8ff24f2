import type {LocalMedia, LocalMediaType} from './LocalMedia';

export interface MediaPicker {
    /** Opens the photo library. Resolves to null when the user cancels. */
    pickMedia(mediaTypes: readonly LocalMediaType[]): Promise<LocalMedia | null>;
}
