import type {ReactElement} from 'react';
import type {Media} from '../entities/Media';
import {sizes} from '../styles/metrics';
import {DishImage} from './DishImage';

interface Props {
    media: Media;
    size?: number;
}

export function DishThumbnail({media, size = sizes.thumbnail}: Props): ReactElement {
    return <DishImage media={media} rendition="thumbnail" style={{width: size, height: size}} />;
}
