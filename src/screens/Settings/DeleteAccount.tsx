import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {createScreenOptions} from '../../navigation/options';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {useDeleteAccount} from '../../services/users/useDeleteAccount';

export default function DeleteAccount(): ReactElement {
    const {email} = useCurrentUser();
    const {requestConfirmation, showError, showToast} = useOverlays();
    const isOffline = useIsOffline();
    const deletion = useDeleteAccount();

    async function deleteAccount(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Delete your account?',
            message: `This deletes the profile, dishes, entries and messages of ${email}. It can't be undone.`,
            confirmTitle: 'Delete forever',
            isDestructive: true,
        });
        if (isConfirmed) {
            // Signing out unmounts this screen before the callbacks of `mutate` would run.
            try {
                await deletion.mutateAsync();
                showToast('Your account is deleted.');
            } catch (error) {
                showError(error);
            }
        }
    }

    const footer = (
        <Button
            title="Delete my account"
            variant="destructive"
            icon="trash-2"
            isLoading={deletion.isPending}
            isDisabled={isOffline}
            onPress={deleteAccount}
        />
    );

    return (
        <FormScreen offlineDetail="reconnect to continue" footer={footer}>
            <Text role="heading" variant="title">
                Here's what goes
            </Text>
            <RowGroup>
                <ListRow icon="chef-hat" title="Your profile" subtitle="Name, avatar, bio, city and follows" />
                <ListRow icon="cooking-pot" title="Your dishes" subtitle="Photos, videos, recipes and drafts" />
                <ListRow icon="trophy" title="Your results" subtitle="Ratings, entries and trophies" />
                <ListRow icon="message-circle" title="Your conversations" subtitle="For the other member too" />
            </RowGroup>
            <Text color="textMuted">
                You're signed out on every device. Everything disappears at once, and is erased from our servers within
                30 days.
            </Text>
            <Text color="textMuted">Your votes stay counted without your name, so other cooks keep their results.</Text>
        </FormScreen>
    );
}

DeleteAccount.options = createScreenOptions({title: 'Delete account'});
