import type {PropsWithChildren, ReactElement} from 'react';
import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Media} from '../entities/Media';
import {radii} from '../styles/metrics';

export interface DishImageProps {
    media: Media;
    rendition?: 'thumbnail' | 'card' | 'poster';
    /** Omit it when `style` sets the height. */
    aspectRatio?: number;
    style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
    frame: {overflow: 'hidden', borderRadius: radii.card},
    thumbnailFrame: {borderRadius: radii.thumbnail},
});

export function DishImage({
    media,
    rendition = 'card',
    aspectRatio,
    style,
    children,
}: PropsWithChildren<DishImageProps>): ReactElement {
    const uri = media[`${rendition}Url`];

    return (
        <View
            style={[
                styles.frame,
                rendition === 'thumbnail' && styles.thumbnailFrame,
                {aspectRatio, backgroundColor: media.dominantColor},
                style,
            ]}>
            {/* The key stops a recycled list cell from showing its previous dish while this one loads. */}
            <Image
                key={uri}
                aria-hidden
                accessibilityIgnoresInvertColors
                source={{uri}}
                fadeDuration={0}
                style={StyleSheet.absoluteFill}
            />
            {children}
        </View>
    );
}
