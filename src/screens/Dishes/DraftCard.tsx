import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {describeDraftStatus, type Draft} from '../../entities/Draft';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useAccount} from '../../services/ServicesContext';
import {radii, sizes, spacing} from '../../styles/metrics';
import {StoredFilePreview} from './StoredFilePreview';

const useStyles = makeStyles(({colors}) => ({
    thumbnail: {
        width: sizes.thumbnail,
        height: sizes.thumbnail,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.thumbnail,
        backgroundColor: colors.surfaceMuted,
    },
    footer: {gap: spacing.sm, paddingHorizontal: spacing.md + 2, paddingBottom: spacing.sm + 2},
}));

export function DraftCard({draft}: {draft: Draft}): ReactElement {
    const {id, status, file, progress, dishId, errors} = draft;
    const styles = useStyles();
    const navigation = useNavigation();
    const {requestConfirmation, showError} = useOverlays();
    const {draftUploader} = useAccount().services;
    const isOffline = useIsOffline();
    const title = draft.form.title.trim() || 'Untitled dish';

    function openDraft(): void {
        if (status === 'processing' && dishId !== null) {
            navigation.push('Dishes/DishDetail', {dishId});
        } else {
            navigation.showModal('Dishes/PostDish', {draftId: id});
        }
    }

    function resumeUpload(): void {
        if (!draftUploader.submitDraft(draft)) {
            openDraft();
        }
    }

    async function discardDraft(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Discard this draft?',
            message:
                file === null
                    ? 'What you wrote will be deleted.'
                    : `Its ${file.mediaType} and what you wrote will be deleted from Cloche.`,
            confirmTitle: 'Discard',
            isDestructive: true,
        });
        if (isConfirmed) {
            await draftUploader.discardDraft(draft).catch(showError);
        }
    }

    const thumbnail = (
        <View style={styles.thumbnail}>
            <Icon name={file?.mediaType === 'video' ? 'video' : 'pencil'} color="textMuted" />
            {file && <StoredFilePreview file={file} isPaused />}
        </View>
    );
    const subtitle = [describeDraftStatus(draft), status === 'paused' && errors.form].filter(Boolean).join('. ');

    return (
        <Card isPadded={false}>
            <ListRow
                leading={thumbnail}
                title={title}
                subtitle={subtitle}
                numberOfLines={3}
                hasChevron
                onPress={openDraft}
            />
            {status !== 'processing' && (
                <View style={styles.footer}>
                    {status !== 'editing' && <ProgressBar progress={progress} label={`Upload progress of ${title}`} />}
                    {status !== 'uploading' && (
                        <ButtonRow>
                            <Button
                                title="Discard"
                                label={`Discard ${title}`}
                                variant="destructive"
                                isCompact
                                onPress={discardDraft}
                            />
                            {status === 'paused' ? (
                                <Button
                                    title="Resume"
                                    label={`Resume ${title}`}
                                    isCompact
                                    isDisabled={isOffline}
                                    onPress={resumeUpload}
                                />
                            ) : (
                                <Button
                                    title="Edit"
                                    label={`Edit ${title}`}
                                    variant="tonal"
                                    isCompact
                                    onPress={openDraft}
                                />
                            )}
                        </ButtonRow>
                    )}
                </View>
            )}
        </Card>
    );
}
