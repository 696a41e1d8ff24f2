import {makeStyles} from '@rneui/themed';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {Media} from '../entities/media';
import {radii, spacing} from '../styles/metrics';
import {Avatar} from './Avatar';
import {Badge} from './Badge';
import {DishImage} from './DishImage';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type PodiumEntry = {
    key: string;
    rank: number;
    title: string;
    /** The accessible name. */
    label: string;
    detail: ReactNode;
    onPress: () => void;
} & ({media: Media} | {user: ComponentProps<typeof Avatar>['user']});

interface Props {
    /** The first `PODIUM_SIZE` entries, best first. */
    entries: PodiumEntry[];
}

export const PODIUM_SIZE = 3;
/** The leader stands in the middle. */
const DISPLAY_ORDER = [1, 0, 2];
/** The leader's picture is this much taller than the others. */
const STEP_HEIGHT = spacing.xl;

const useStyles = makeStyles(({colors}) => ({
    podium: {flexDirection: 'row', gap: spacing.sm + 2},
    entry: {flex: 1, gap: 2},
    pictureArea: {aspectRatio: 0.84, marginBottom: spacing.xs},
    picture: {flex: 1},
    lowerPicture: {marginTop: STEP_HEIGHT},
    avatarCard: {
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingBottom: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surfaceMuted,
    },
    badge: {position: 'absolute', top: spacing.sm, left: spacing.sm},
    detail: {
        marginTop: 'auto',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
    },
}));

function PodiumStep({entry, isLeader}: {entry: PodiumEntry; isLeader: boolean}): ReactElement {
    const styles = useStyles();
    const pictureStyle = [styles.picture, !isLeader && styles.lowerPicture];
    const badge = (
        <Badge
            label={String(entry.rank)}
            icon={entry.rank === 1 ? 'crown' : undefined}
            tone={entry.rank === 1 ? 'accent' : 'overlay'}
            style={styles.badge}
        />
    );

    return (
        <Touchable aria-label={entry.label} onPress={() => entry.onPress()} style={styles.entry}>
            <View style={styles.pictureArea}>
                {'media' in entry ? (
                    <DishImage media={entry.media} style={pictureStyle}>
                        {badge}
                    </DishImage>
                ) : (
                    <View style={[pictureStyle, styles.avatarCard]}>
                        <Avatar user={entry.user} size={isLeader ? 72 : 56} />
                        {badge}
                    </View>
                )}
            </View>
            <Text variant="captionStrong" align="center" numberOfLines={'media' in entry ? 2 : 1}>
                {entry.title}
            </Text>
            <View style={styles.detail}>{entry.detail}</View>
        </Touchable>
    );
}

export function Podium({entries}: Props): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.podium}>
            {DISPLAY_ORDER.map(index => {
                const entry = entries[index];
                return entry && <PodiumStep key={entry.key} entry={entry} isLeader={index === 0} />;
            })}
        </View>
    );
}
