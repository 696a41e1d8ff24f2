import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {MediaView} from '../../components/MediaView';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatTag} from '../../entities/CuisineTag';
import type {Dish} from '../../entities/Dish';
import type {Media} from '../../entities/Media';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useNavigation} from '../../navigation/useNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {mediaGradientColors} from '../../styles/colors';
import {sizes, spacing} from '../../styles/metrics';
import {clampValue} from '../../utils/numbers';
import {BookmarkButton} from './BookmarkButton';

const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 1.5;

/** Keeps a long word on one line beside the bookmark button. */
const MAX_TITLE_FONT_SCALE = 1.35;

const styles = StyleSheet.create({
    frame: {justifyContent: 'flex-end'},
    // The gradient starts in the top padding, so it grows with the title.
    caption: {
        gap: 2,
        padding: spacing.lg,
        paddingTop: 3 * spacing.xl,
        paddingRight: sizes.touchTarget + spacing.md,
        pointerEvents: 'none',
    },
    bookmarkButton: {position: 'absolute', bottom: spacing.sm, right: spacing.sm},
});

export function DishHero({dish}: {dish: Dish}): ReactElement {
    const navigation = useNavigation();
    const {Gradient} = usePlatform().views;
    const isVisible = useIsScreenVisible();
    const {width} = useWindowDimensions();
    // Until a video is transcoded, only its poster exists.
    const isPosterOnly = dish.status === 'processing' || dish.status === 'failed';
    const media: Media = isPosterOnly ? {...dish.media, type: 'photo'} : dish.media;
    const aspectRatio = clampValue(media.width / media.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
    const minHeight = (width - 2 * sizes.screenMargin) / aspectRatio;

    return (
        <MediaView media={media} hasSoundControl isPaused={!isVisible} style={[styles.frame, {minHeight}]}>
            <Touchable
                aria-label="View full screen"
                onPress={() => navigation.showModal('Dishes/DishViewer', {media})}
                style={StyleSheet.absoluteFill}
            />
            <View style={styles.caption}>
                <Gradient colors={mediaGradientColors} style={StyleSheet.absoluteFill} />
                <Text role="heading" variant="title" color="onMedia" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
                    {dish.title}
                </Text>
                {dish.tags.length > 0 && (
                    <Text variant="caption" color="onMedia">
                        {dish.tags.map(formatTag).join(' · ')}
                    </Text>
                )}
            </View>
            {dish.status === 'live' && (
                <BookmarkButton
                    dishId={dish.id}
                    title={dish.title}
                    hasConfirmationToast
                    style={styles.bookmarkButton}
                />
            )}
        </MediaView>
    );
}
