import type {LocalMediaType} from '../../../src/platform/LocalMedia';
import type {MediaPicker} from '../../../src/platform/MediaPicker';

const MIME_PATTERNS: Record<LocalMediaType, string> = {photo: 'image/*', video: 'video/*'};

function chooseFile(accept: string): Promise<File | null> {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept, hidden: true});
    document.body.append(input);
    return new Promise<File | null>(resolve => {
        input.onchange = () => resolve(input.files?.[0] ?? null);
        input.oncancel = () => resolve(null);
        input.click();
    }).finally(() => input.remove());
}

function readDurationSeconds(uri: string): Promise<number | null> {
    return new Promise(resolve => {
        const video = document.createElement('video');
        video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : null);
        video.onerror = () => resolve(null);
        video.src = uri;
    });
}

export const browserMediaPicker: MediaPicker = {
    async pickMedia(mediaTypes) {
        const file = await chooseFile(mediaTypes.map(mediaType => MIME_PATTERNS[mediaType]).join(','));
        if (file === null) {
            return null;
        }
        const uri = URL.createObjectURL(file);
        return file.type.startsWith('video/')
            ? {mediaType: 'video', uri, durationSeconds: await readDurationSeconds(uri)}
            : {mediaType: 'photo', uri};
    },
};
