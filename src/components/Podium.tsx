import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {Media} from '../entities/Media';
import type {UserSummary} from '../entities/User';
import {radii, spacing} from '../styles/metrics';
import {useIsLargeText} from './accessibilitySettings';
import {Avatar} from './Avatar';
import {Badge} from './Badge';
import {DishImage} from './DishImage';
import {DishThumbnail} from './DishThumbnail';
import {ListRow} from './ListRow';
import {RowGroup} from './RowGroup';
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
} & ({media: Media} | {user: UserSummary});

interface Props {
    /** The first `PODIUM_SIZE` entries, best first. */
    entries: PodiumEntry[];
}

export const PODIUM_SIZE = 3;
/** The entry at index 0 is drawn in the middle. */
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

function RankBadge({rank, isOnPicture = false}: {rank: number; isOnPicture?: boolean}): ReactElement {
    const styles = useStyles();
    const otherTone = isOnPicture ? 'overlay' : 'neutral';
    return (
        <Badge
            label={String(rank)}
            icon={rank === 1 ? 'crown' : undefined}
            tone={rank === 1 ? 'accent' : otherTone}
            style={isOnPicture && styles.badge}
        />
    );
}

function PodiumRow({entry}: {entry: PodiumEntry}): ReactElement {
    return (
        <ListRow
            title={entry.title}
            label={entry.label}
            leading={'media' in entry ? <DishThumbnail media={entry.media} /> : <Avatar user={entry.user} />}
            details={
                <>
                    <RankBadge rank={entry.rank} />
                    {entry.detail}
                </>
            }
            onPress={entry.onPress}
        />
    );
}

function PodiumStep({entry, isLeader}: {entry: PodiumEntry; isLeader: boolean}): ReactElement {
    const styles = useStyles();
    const pictureStyle = [styles.picture, !isLeader && styles.lowerPicture];
    const badge = <RankBadge rank={entry.rank} isOnPicture />;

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

    const isLargeText = useIsLargeText();

    if (isLargeText) {
        return (
            <RowGroup>
                {entries.map(entry => (
                    <PodiumRow key={entry.key} entry={entry} />
                ))}
            </RowGroup>
        );
    }

    return (
        <View style={styles.podium}>
            {DISPLAY_ORDER.map(index => {
                const entry = entries[index];
                return entry && <PodiumStep key={entry.key} entry={entry} isLeader={index === 0} />;
            })}
        </View>
    );
}
