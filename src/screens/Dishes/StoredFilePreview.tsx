import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

import type {StoredFile} from '../../entities/StoredFile';
import {usePlatform} from '../../platform/PlatformContext';

interface Props {
    file: StoredFile;
    isPaused: boolean;
}

/** Fills its parent. A video is muted. */
export function StoredFilePreview({file, isPaused}: Props): ReactElement {
    const {files, views} = usePlatform();
    const uri = files.resolveUri(file.fileName);

    return file.mediaType === 'video' ? (
        <views.Video
            key={uri}
            uri={uri}
            isPaused={isPaused}
            isMuted
            resizeMode="cover"
            style={StyleSheet.absoluteFill}
        />
    ) : (
        <Image aria-hidden accessibilityIgnoresInvertColors source={{uri}} style={StyleSheet.absoluteFill} />
    );
}
