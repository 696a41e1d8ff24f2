import type {ReactElement} from 'react';

import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import type {UserSummary} from '../../entities/User';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useUnblockUser} from '../../services/blocks/useBlocks';

export function BlockedUserRow({user}: {user: UserSummary}): ReactElement {
    const navigation = useNavigation();
    const {requestConfirmation, showError} = useOverlays();
    const isOffline = useIsOffline();
    const unblock = useUnblockUser(user.id);

    async function unblockUser(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Unblock ${user.displayName}?`,
            message: "You'll see each other again, and your conversation comes back. Follows don't.",
            confirmTitle: 'Unblock',
        });
        if (isConfirmed) {
            unblock.mutate(undefined, {onError: showError});
        }
    }

    return (
        <ListRow
            leading={<Avatar user={user} />}
            title={user.displayName}
            subtitle="Tap to report"
            onPress={() => navigation.push('Moderation/ReportBlockedUser', {user})}
            action={
                <Button
                    title="Unblock"
                    label={`Unblock ${user.displayName}`}
                    variant="secondary"
                    isCompact
                    isLoading={unblock.isPending}
                    isDisabled={isOffline}
                    onPress={unblockUser}
                />
            }
        />
    );
}
