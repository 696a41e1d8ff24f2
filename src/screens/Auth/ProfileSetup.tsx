import type {ReactElement} from 'react';

import {createScreenOptions} from '../../navigation/options';
import {useTopBar} from '../../navigation/useTopBar';
import {ProfileForm} from '../Profile/ProfileForm';
import {useProfileForm} from '../Profile/useProfileForm';
import {useSignOut} from './useSignOut';

/** Shown until the user has a display name. Saving one makes the session replace the root with the tabs. */
export default function ProfileSetup(): ReactElement {
    const form = useProfileForm();
    const signOut = useSignOut();
    useTopBar({buttons: [{id: 'signOut', label: 'Sign out', onPress: signOut}]});

    return <ProfileForm form={form} submitTitle="Start judging" />;
}

ProfileSetup.options = createScreenOptions({title: 'Set up your profile'});
