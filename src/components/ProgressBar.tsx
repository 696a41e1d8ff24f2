import {LinearProgress} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radii} from '../styles/metrics';
import {useColors} from '../styles/useColors';

interface Props {
    /** From 0 to 1. */
    progress: number;
    label: string;
}

const styles = StyleSheet.create({
    track: {height: 6, borderRadius: radii.full},
});

export function ProgressBar({progress, label}: Props): ReactElement {
    const colors = useColors();

    return (
        <LinearProgress
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(progress * 100)}
            value={progress}
            animation={false}
            color="primary"
            trackColor={colors.border}
            style={styles.track}
        />
    );
}
