import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';

import {MediaView} from '../../components/MediaView';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';

const useStyles = makeStyles(({colors}) => ({
    media: {flex: 1, borderRadius: 0, backgroundColor: colors.mediaBackground},
}));

export default function DishViewer({media}: ScreenProps<'Dishes/DishViewer'>): ReactElement {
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

DishViewer.options = createScreenOptions({isImmersive: true});
