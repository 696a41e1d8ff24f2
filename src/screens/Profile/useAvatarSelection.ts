import {useEffect, useState} from 'react';

import {usePlatform} from '../../platform/PlatformContext';
import {useAvatarUpload} from '../../services/users/useAvatarUpload';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {useStoredFileSelection} from '../Dishes/useStoredFileSelection';

export interface AvatarSelection {
    uri: string | null;
    hasChanged: boolean;
    selectPhoto(): Promise<void>;
    removePhoto(): void;
    /** Resolves to the `avatarUploadId` of PATCH /me: undefined keeps the saved avatar, and null removes it. */
    uploadPhoto(): Promise<string | null | undefined>;
}

/** Holds a newly selected avatar on the device until the form is saved or closed. */
export function useAvatarSelection(): AvatarSelection {
    const {files} = usePlatform();
    const uploadAvatar = useAvatarUpload();
    const {avatarUrl: savedUrl} = useCurrentUser();
    const selectFile = useStoredFileSelection();
    const [fileName, setFileName] = useState<string | null>(null);
    const [isRemoved, setIsRemoved] = useState(false);

    useEffect(
        () => () => {
            if (fileName !== null) {
                void files.deleteFile(fileName);
            }
        },
        [files, fileName],
    );

    const remainingUrl = isRemoved ? null : savedUrl;
    const uri = fileName === null ? remainingUrl : files.resolveUri(fileName);

    return {
        uri,
        hasChanged: uri !== savedUrl,
        async selectPhoto() {
            const file = await selectFile(['photo']);
            if (file !== null) {
                setFileName(file.fileName);
            }
        },
        removePhoto() {
            setFileName(null);
            setIsRemoved(true);
        },
        async uploadPhoto() {
            if (fileName === null) {
                return isRemoved ? null : undefined;
            }
            return uploadAvatar(fileName);
        },
    };
}
