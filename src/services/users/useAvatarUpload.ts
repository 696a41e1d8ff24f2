import {useRef} from 'react';

import {useAccount} from '../ServicesContext';
import {uploadFile} from '../uploads/uploadFile';

/** Returns a function that uploads a stored photo and resolves to its upload id. A repeated call resumes the upload. */
export function useAvatarUpload(): (fileName: string) => Promise<string> {
    const account = useAccount();
    const uploadIdByFileNameRef = useRef<Partial<Record<string, string>>>({});

    return fileName =>
        uploadFile(
            account,
            {fileName, mediaType: 'photo'},
            {
                uploadId: uploadIdByFileNameRef.current[fileName] ?? null,
                onProgress({uploadId}) {
                    uploadIdByFileNameRef.current[fileName] = uploadId;
                },
            },
        );
}
