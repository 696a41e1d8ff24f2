import {useOverlays} from '../../navigation/useOverlays';
import {useFollow} from '../../services/profiles/useFollow';

/** `useFollow`, with a toast when the change fails. */
export function useFollowAction(userId: string, isFollowingOnServer: boolean): ReturnType<typeof useFollow> {
    const {showError} = useOverlays();
    return useFollow(userId, isFollowingOnServer, showError);
}
