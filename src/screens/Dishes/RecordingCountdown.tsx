import {makeStyles} from '@rneui/themed';
import {Duration} from 'luxon';
import {type ReactElement, useEffect, useState} from 'react';
import {View} from 'react-native';

import {Text} from '../../components/Text';
import {MAX_VIDEO_DURATION_SECONDS} from '../../entities/VideoDuration';
import {radii, spacing} from '../../styles/metrics';
import {formatCount} from '../../utils/numbers';

interface Props {
    isRunning: boolean;
}

const UPDATE_INTERVAL_MS = 200;

const useStyles = makeStyles(({colors}) => ({
    pill: {
        alignSelf: 'center',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.full,
        backgroundColor: colors.scrim,
    },
    runningPill: {backgroundColor: colors.primary},
    time: {fontVariant: ['tabular-nums']},
}));

/** Only displays the remaining time. The recorder enforces the limit. */
export function RecordingCountdown({isRunning}: Props): ReactElement {
    const styles = useStyles();
    const [elapsedSeconds, setElapsedSeconds] = useState(0);
    const remainingSeconds = Math.max(0, MAX_VIDEO_DURATION_SECONDS - elapsedSeconds);

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        const startTimeMs = Date.now();
        const intervalId = setInterval(
            () => setElapsedSeconds(Math.floor((Date.now() - startTimeMs) / 1000)),
            UPDATE_INTERVAL_MS,
        );
        return () => clearInterval(intervalId);
    }, [isRunning]);

    return (
        <View
            accessible
            role="timer"
            aria-label={`${formatCount(remainingSeconds, 'second')} left`}
            style={[styles.pill, isRunning && styles.runningPill]}>
            <Text variant="bodyStrong" color={isRunning ? 'onPrimary' : 'onMedia'} style={styles.time}>
                {Duration.fromObject({seconds: remainingSeconds}).toFormat('m:ss')}
            </Text>
        </View>
    );
}
