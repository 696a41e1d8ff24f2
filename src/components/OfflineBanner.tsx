import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {sizes, spacing} from '../styles/metrics';
import {useIsLargeText} from './accessibilitySettings';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

interface Props {
    /** Lowercase phrase that follows "Offline", such as "standings from 9:12". */
    detail?: string;
}

const useStyles = makeStyles(({colors}) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs + 2,
        paddingHorizontal: sizes.screenMargin,
        paddingVertical: spacing.xs + 3,
        backgroundColor: colors.text,
    },
    detail: {flexShrink: 1},
}));

export function OfflineBanner({detail}: Props): ReactElement {
    const styles = useStyles();
    useAnnouncement(Platform.OS === 'ios' ? 'Offline' : null);
    const isLargeText = useIsLargeText();

    return (
        <View accessible role="status" aria-live="polite" style={styles.banner}>
            <Icon name="wifi-off" size={15} color="background" />
            <Text variant="captionStrong" color="background">
                Offline
            </Text>
            {detail !== undefined && !isLargeText && (
                <Text variant="caption" color="background" style={styles.detail}>
                    {`· ${detail}`}
                </Text>
            )}
        </View>
    );
}
