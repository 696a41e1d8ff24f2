import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../components/accessibilitySettings';
import {AdaptiveRow} from '../../components/AdaptiveRow';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {describeDraftStatus, type Draft} from '../../entities/Draft';
import {hasErrors} from '../../entities/TextValidation';
import {useIsOffline} from '../../platform/useIsOffline';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {spacing} from '../../styles/metrics';
import {SuspensionNotice} from '../Moderation/SuspensionNotice';

interface Props {
    draft: Draft;
    isSelectingFile: boolean;
    onSubmit: () => void;
    onPause: () => void;
}

const styles = StyleSheet.create({
    status: {flexGrow: 1, flexShrink: 1, gap: spacing.xs},
    detail: {marginTop: -spacing.xs, marginBottom: spacing.xs},
});

export function PostFooter({draft, isSelectingFile, onSubmit, onPause}: Props): ReactElement {
    const {status, progress, errors} = draft;
    const isOffline = useIsOffline();
    const isSuspended = useCurrentUser().status === 'suspended';
    const isLargeText = useIsLargeText();
    const isPaused = status === 'paused';
    const statusText = describeDraftStatus(draft);
    useAnnouncement(isPaused ? statusText : null);

    if (isSuspended) {
        return <SuspensionNotice />;
    }
    if (status === 'editing') {
        return (
            <>
                {errors.form !== undefined && <Notice tone="error" message={errors.form} />}
                {errors.form === undefined && hasErrors(errors) && (
                    <Text variant="caption" color="negative" align="center">
                        Check the fields marked above.
                    </Text>
                )}
                <Button title="Post" isDisabled={isOffline || isSelectingFile} onPress={onSubmit} />
            </>
        );
    }

    return (
        <>
            {errors.form !== undefined && <Notice tone="error" message={errors.form} />}
            <Card>
                <AdaptiveRow>
                    <View style={styles.status}>
                        <Text variant="bodyStrong">{statusText}</Text>
                        {!isLargeText && (
                            <Text variant="caption" color="textMuted" style={styles.detail}>
                                {isPaused ? 'Saved as a draft. Nothing is lost.' : 'You can close this screen.'}
                            </Text>
                        )}
                        <ProgressBar progress={progress} label="Upload progress" />
                    </View>
                    {isPaused ? (
                        <Button title="Resume" isDisabled={isOffline || isSelectingFile} onPress={onSubmit} />
                    ) : (
                        <Button title="Pause" variant="secondary" isLoading={progress === 1} onPress={onPause} />
                    )}
                </AdaptiveRow>
            </Card>
        </>
    );
}
