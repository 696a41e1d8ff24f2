import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {getProfileErrors, type ProfileErrors, validateProfile} from '../../entities/ProfileForm';
import {hasErrors} from '../../entities/TextValidation';
import type {CurrentUser} from '../../entities/User';
import {useFormDraft} from '../../services/forms/useFormDraft';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {useUpdateCurrentUser} from '../../services/users/useUpdateCurrentUser';
import {type AvatarSelection, useAvatarSelection} from './useAvatarSelection';

interface ProfileValues {
    displayName: string;
    bio: string;
    city: {id: number; name: string} | null;
}

export interface ProfileFormState {
    values: ProfileValues;
    avatar: AvatarSelection;
    errors: ProfileErrors;
    hasChanges: boolean;
    isSaving: boolean;
    changeValues(changes: Partial<ProfileValues>): void;
    submitForm(): void;
}

function getSavedValues({displayName, bio, cityId, cityName}: CurrentUser): ProfileValues {
    return {
        displayName: displayName ?? '',
        bio,
        city: cityId === null || cityName === null ? null : {id: cityId, name: cityName},
    };
}

export function useProfileForm(onSaved?: () => void): ProfileFormState {
    const draft = useFormDraft('profile', getSavedValues(useCurrentUser()));
    const {values} = draft;
    const {mutateAsync: updateCurrentUser} = useUpdateCurrentUser();
    const avatar = useAvatarSelection();
    const [errors, setErrors] = useState<ProfileErrors>({});

    const saveProfile = useMutation({
        mutationFn: async () =>
            updateCurrentUser({
                displayName: values.displayName,
                bio: values.bio,
                cityId: values.city?.id ?? null,
                avatarUploadId: await avatar.uploadPhoto(),
            }),
        onSuccess: onSaved,
        onError: error => setErrors(getProfileErrors(error)),
    });

    return {
        values,
        avatar,
        errors,
        hasChanges: avatar.hasChanged || draft.hasChanges,
        isSaving: saveProfile.isPending,
        changeValues(changes) {
            draft.changeValues(changes);
            setErrors({});
        },
        submitForm() {
            const validationErrors = validateProfile(values);
            setErrors(validationErrors);
            if (!hasErrors(validationErrors)) {
                saveProfile.mutate();
            }
        },
    };
}
