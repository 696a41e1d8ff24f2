import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from '../../components/Touchable';
import type {LocalMediaType} from '../../platform/LocalMedia';
import {radii, spacing} from '../../styles/metrics';

interface Props {
    mediaType: LocalMediaType;
    isRecording: boolean;
    isDisabled: boolean;
    onPress(): void;
}

const START_LABELS: Record<LocalMediaType, string> = {photo: 'Take photo', video: 'Start recording'};

const useStyles = makeStyles(({colors}) => ({
    ring: {
        width: 76,
        height: 76,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 4,
        borderColor: colors.onMedia,
        borderRadius: radii.full,
    },
    disc: {width: 60, height: 60, borderRadius: radii.full, backgroundColor: colors.onMedia},
    videoDisc: {backgroundColor: colors.primary},
    stopSquare: {width: 30, height: 30, borderRadius: spacing.sm},
}));

export function ShutterButton({mediaType, isRecording, isDisabled, onPress}: Props): ReactElement {
    const styles = useStyles();

    return (
        <Touchable
            aria-label={isRecording ? 'Stop recording' : START_LABELS[mediaType]}
            isDisabled={isDisabled}
            style={styles.ring}
            onPress={() => onPress()}>
            <View style={[styles.disc, mediaType === 'video' && styles.videoDisc, isRecording && styles.stopSquare]} />
        </Touchable>
    );
}
