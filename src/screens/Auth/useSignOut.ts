import {useOverlays} from '../../navigation/useOverlays';
import {useSession} from '../../services/ServicesContext';

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut(): () => Promise<void> {
    const session = useSession();
    const {requestConfirmation} = useOverlays();

    return async () => {
        const isConfirmed = await requestConfirmation({
            title: 'Sign out?',
            message: 'Any drafts and unsent messages on this phone will be deleted.',
            confirmTitle: 'Sign out',
            isDestructive: true,
        });
        if (isConfirmed) {
            await session.signOut();
        }
    };
}
