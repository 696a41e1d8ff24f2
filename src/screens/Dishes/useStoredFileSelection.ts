import type {StoredFile} from '../../entities/StoredFile';
import {useOverlays} from '../../navigation/useOverlays';
import type {LocalMediaType} from '../../platform/LocalMedia';
import {usePlatform} from '../../platform/PlatformContext';
import {useMediaSelection} from './useMediaSelection';

/** Like `useMediaSelection`, but moves the file out of the directory that the system can purge. */
export function useStoredFileSelection(): (mediaTypes: LocalMediaType[]) => Promise<StoredFile | null> {
    const {files, crashReporter} = usePlatform();
    const {showToast} = useOverlays();
    const selectMedia = useMediaSelection();

    return async mediaTypes => {
        const media = await selectMedia(mediaTypes);
        try {
            return media && {fileName: await files.importFile(media.uri), mediaType: media.mediaType};
        } catch (error) {
            crashReporter.recordError(error as Error);
            showToast("We couldn't save that file. Free up some space and try again.");
            return null;
        }
    };
}
