import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';

import {MediaView} from '../../components/MediaView';
import type {Media} from '../../entities/Media';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';

const useStyles = makeStyles(({colors}) => ({
    media: {flex: 1, borderRadius: 0, backgroundColor: colors.mediaBackground},
}));

/** The whole photo or video, zoomable, in the remaining space of an immersive screen. */
export function FullScreenMedia({media}: {media: Media}): ReactElement {
    const styles = useStyles();
    const isVisible = useIsScreenVisible();

    return (
        <MediaView
            media={media}
            resizeMode="contain"
            isZoomable
            hasSoundControl
            isPaused={!isVisible}
            style={styles.media}
        />
    );
}
