import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';

import {createDraft, type Draft, type DraftForm, isDraftEmpty} from '../../entities/Draft';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useDrafts} from '../../services/drafts/useDrafts';
import {useAccount} from '../../services/ServicesContext';
import {createRandomId} from '../../utils/createRandomId';
import {useStoredFileSelection} from './useStoredFileSelection';

interface DraftFormState {
    draft: Draft;
    /** True until the chosen file is converted and stored. Posting earlier would use the previous file, or none. */
    isSelectingFile: boolean;
    changeForm(changes: Partial<DraftForm>): void;
    selectFile(): Promise<void>;
    submitDraft(): void;
    pauseUpload(): void;
}

/** Edits a stored draft. Every change is saved at once, so leaving the screen never needs a confirmation. */
export function useDraftForm(draftId: string | undefined, competitionId: string | undefined): DraftFormState {
    const {drafts, draftUploader} = useAccount().services;
    const navigation = useNavigation();
    const {showToast} = useOverlays();
    const selectStoredFile = useStoredFileSelection();
    const [isSelectingFile, setIsSelectingFile] = useState(false);
    // Shown before the first input, and while the modal closes after the stored draft is gone.
    const [unstoredDraft, setUnstoredDraft] = useState(() =>
        createDraft(draftId ?? createRandomId(), competitionId ? [competitionId] : []),
    );
    const {id} = unstoredDraft;
    const draft = useDrafts().find(storedDraft => storedDraft.id === id) ?? unstoredDraft;

    useEffect(
        () =>
            draftUploader.postedDrafts.subscribe(posted => {
                if (posted.draft.id === id) {
                    setUnstoredDraft({...posted.draft, status: 'uploading', progress: 1, errors: {}});
                    navigation.dismissModalAndPush('Dishes/DishDetail', {dishId: posted.dishId});
                }
            }),
        [draftUploader, id, navigation],
    );

    const leaveDraft = useEffectEvent(() => {
        const storedDraft = drafts.findDraft(id);
        if (storedDraft === undefined || storedDraft.status === 'processing') {
            return;
        }
        if (isDraftEmpty(storedDraft)) {
            void drafts.removeDraft(storedDraft);
        } else if (draftId === undefined) {
            showToast(
                storedDraft.status === 'uploading'
                    ? 'Still uploading. Follow it in Profile.'
                    : 'Draft saved in Profile.',
            );
        }
    });
    useEffect(() => () => leaveDraft(), []);

    function getStoredDraft(): Draft {
        const storedDraft = drafts.findDraft(id);
        if (storedDraft === undefined) {
            void drafts.addDraft(unstoredDraft);
        }
        return storedDraft ?? unstoredDraft;
    }

    return {
        draft,
        isSelectingFile,
        changeForm(changes) {
            const {form, errors} = getStoredDraft();
            const otherErrors = Object.entries(errors).filter(([field]) => !(field in changes));
            void drafts.updateDraft(id, {form: {...form, ...changes}, errors: Object.fromEntries(otherErrors)});
        },
        async selectFile() {
            setIsSelectingFile(true);
            try {
                const file = await selectStoredFile(['photo', 'video']);
                if (file !== null) {
                    await draftUploader.replaceFile(getStoredDraft(), file);
                }
            } finally {
                setIsSelectingFile(false);
            }
        },
        submitDraft() {
            Keyboard.dismiss();
            draftUploader.submitDraft(getStoredDraft());
        },
        pauseUpload: () => draftUploader.pauseUpload(id),
    };
}
