import {isVideoTooLong, VIDEO_TOO_LONG_MESSAGE} from '../../entities/VideoDuration';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import type {LocalMedia, LocalMediaType} from '../../platform/LocalMedia';
import {usePlatform} from '../../platform/PlatformContext';
import {useMediaPermission} from './useMediaPermission';

type MediaSource = 'camera' | 'photoLibrary';
type MediaTypes = readonly LocalMediaType[];

const TOO_LONG_REFUSAL = {
    title: VIDEO_TOO_LONG_MESSAGE,
    message: 'Trim this one in your photo app, or choose another.',
};

const UNREADABLE_REFUSAL = {
    title: "That file won't open",
    message: 'It may be damaged, still in the cloud, or in a format Cloche cannot read.',
};

/**
 * Returns a function that asks for a source and resolves to a photo, as a JPEG of at most 1600 px, or to a video within
 * the duration limit. It resolves to null after a cancellation, or after a refusal that it has explained.
 */
export function useMediaSelection(): (mediaTypes: MediaTypes) => Promise<LocalMedia | null> {
    const {mediaPicker, imageResizer, crashReporter} = usePlatform();
    const navigation = useNavigation();
    const {showActionSheet, requestConfirmation} = useOverlays();
    const requestPermission = useMediaPermission();

    function chooseSource(mediaTypes: MediaTypes): Promise<MediaSource | null> {
        const noun = mediaTypes.join(' or ');
        return new Promise(resolve =>
            showActionSheet({
                title: `Add a ${noun}`,
                actions: [
                    {title: `Take a ${noun}`, icon: 'camera', onPress: () => resolve('camera')},
                    {title: 'Choose from library', icon: 'images', onPress: () => resolve('photoLibrary')},
                ],
                onClose: () => resolve(null),
            }),
        );
    }

    function openSource(source: MediaSource, mediaTypes: MediaTypes): Promise<LocalMedia | null> {
        return source === 'camera'
            ? new Promise(resolve => navigation.showModal('Dishes/Camera', {mediaTypes, onFinish: resolve}))
            : mediaPicker.pickMedia(mediaTypes);
    }

    async function acquireMedia(source: MediaSource, mediaTypes: MediaTypes): Promise<LocalMedia | null> {
        let refusal = TOO_LONG_REFUSAL;
        try {
            const media = await openSource(source, mediaTypes);
            if (media?.mediaType === 'photo') {
                return await imageResizer.convertToJpeg(media.uri);
            }
            if (media === null || !isVideoTooLong(media.durationSeconds)) {
                return media;
            }
        } catch (error) {
            crashReporter.recordError(error as Error);
            refusal = UNREADABLE_REFUSAL;
        }
        const shouldRetry = await requestConfirmation({...refusal, confirmTitle: 'Choose another'});
        return shouldRetry ? acquireMedia(source, mediaTypes) : null;
    }

    return async mediaTypes => {
        const source = await chooseSource(mediaTypes);
        return source !== null && (await requestPermission(source)) ? acquireMedia(source, mediaTypes) : null;
    };
}
