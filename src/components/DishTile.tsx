import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {DishSummary} from '../entities/Dish';
import {radii, spacing} from '../styles/metrics';
import {Badge, type BadgeProps} from './Badge';
import {DishImage} from './DishImage';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    dish: Pick<DishSummary, 'title' | 'media'>;
    subtitle?: string;
    badge?: BadgeProps;
    /** A control of its own below the tile's touch area. */
    footer?: ReactNode;
    onPress: () => void;
}

export const TILE_ASPECT_RATIO = 1.15;

const useStyles = makeStyles(({colors}) => ({
    image: {alignItems: 'flex-start', marginBottom: spacing.sm, padding: spacing.sm},
    videoIndicator: {
        position: 'absolute',
        right: spacing.sm,
        bottom: spacing.sm,
        padding: spacing.xs + 2,
        borderRadius: radii.full,
        backgroundColor: colors.scrim,
    },
}));

export function DishTile({dish, subtitle, badge, footer, onPress}: Props): ReactElement {
    const styles = useStyles();

    return (
        <View>
            <Touchable
                aria-label={[dish.title, badge?.label, subtitle].filter(Boolean).join(', ')}
                onPress={() => onPress()}>
                <DishImage media={dish.media} aspectRatio={TILE_ASPECT_RATIO} style={styles.image}>
                    {badge && <Badge tone="overlay" {...badge} />}
                    {dish.media.type === 'video' && (
                        <View style={styles.videoIndicator}>
                            <Icon name="play" size={14} color="onMedia" />
                        </View>
                    )}
                </DishImage>
                <Text variant="bodyStrong" numberOfLines={2}>
                    {dish.title}
                </Text>
                {subtitle !== undefined && (
                    <Text variant="caption" color="textMuted" numberOfLines={1}>
                        {subtitle}
                    </Text>
                )}
            </Touchable>
            {footer}
        </View>
    );
}
