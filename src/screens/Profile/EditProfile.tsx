import type {ReactElement} from 'react';

import {createScreenOptions} from '../../navigation/options';
import {useDiscardConfirmation} from '../../navigation/useDiscardConfirmation';
import {useNavigation} from '../../navigation/useNavigation';
import {ProfileForm} from './ProfileForm';
import {useProfileForm} from './useProfileForm';

export default function EditProfile(): ReactElement {
    const navigation = useNavigation();
    const form = useProfileForm(() => navigation.dismissModal());
    useDiscardConfirmation(form.hasChanges);

    return <ProfileForm form={form} submitTitle="Save" />;
}

EditProfile.options = createScreenOptions({title: 'Edit profile'});
