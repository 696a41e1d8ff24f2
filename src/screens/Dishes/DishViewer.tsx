import type {ReactElement} from 'react';

import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {FullScreenMedia} from './FullScreenMedia';

export default function DishViewer({media}: ScreenProps<'Dishes/DishViewer'>): ReactElement {
    return <FullScreenMedia media={media} />;
}

DishViewer.options = createScreenOptions({isImmersive: true});
