import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useReduceMotion} from '../../components/accessibilitySettings';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {StoredFile} from '../../entities/StoredFile';
import {MAX_VIDEO_DURATION_SECONDS} from '../../entities/VideoDuration';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {radii, spacing} from '../../styles/metrics';
import {StoredFilePreview} from './StoredFilePreview';

interface Props {
    file: StoredFile | null;
    error: string | undefined;
    isLocked: boolean;
    onPress: () => void;
}

const useStyles = makeStyles(({colors}) => ({
    preview: {aspectRatio: 1.8, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceMuted},
    videoBadge: {position: 'absolute', top: spacing.md, left: spacing.md},
    changeButton: {position: 'absolute', right: spacing.md, bottom: spacing.sm},
    placeholder: {
        minHeight: 198,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        padding: spacing.lg,
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: colors.border,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    invalidPlaceholder: {borderColor: colors.negative},
    iconCircle: {
        marginBottom: spacing.sm,
        padding: spacing.lg,
        borderRadius: radii.full,
        backgroundColor: colors.primaryMuted,
    },
}));

export function MediaField({file, error, isLocked, onPress}: Props): ReactElement {
    const styles = useStyles();
    const isVisible = useIsScreenVisible();
    const isMotionReduced = useReduceMotion();

    if (file === null) {
        return (
            <Field error={error}>
                <Touchable
                    aria-label="Add a photo or video"
                    onPress={() => onPress()}
                    style={[styles.placeholder, error !== undefined && styles.invalidPlaceholder]}>
                    <View style={styles.iconCircle}>
                        <Icon name="camera" size={28} color="primary" />
                    </View>
                    <Text variant="heading" align="center">
                        Add a photo or video
                    </Text>
                    <Text variant="caption" color="textMuted" align="center">
                        {`Videos can be up to ${MAX_VIDEO_DURATION_SECONDS} seconds.\nWe remove all location data.`}
                    </Text>
                </Touchable>
            </Field>
        );
    }

    return (
        <Field error={error}>
            <View style={styles.preview}>
                <StoredFilePreview file={file} isPaused={!isVisible || isMotionReduced} />
                {file.mediaType === 'video' && (
                    <Badge label="Video" icon="video" tone="overlay" style={styles.videoBadge} />
                )}
                {!isLocked && (
                    <Button
                        title="Change"
                        label={`Change ${file.mediaType}`}
                        icon="camera"
                        variant="overlay"
                        isCompact
                        onPress={onPress}
                        style={styles.changeButton}
                    />
                )}
            </View>
        </Field>
    );
}
