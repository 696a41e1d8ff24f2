export interface LocalPhoto {
    mediaType: 'photo';
    uri: string;
}

export interface LocalVideo {
    mediaType: 'video';
    uri: string;
    /** Null when the container does not state it. Android truncates it to whole seconds. */
    durationSeconds: number | null;
}

/** A file in a purgeable directory. Pass its `uri` to `FileStore.importFile` to keep it. */
export type LocalMedia = LocalPhoto | LocalVideo;

export type LocalMediaType = LocalMedia['mediaType'];
