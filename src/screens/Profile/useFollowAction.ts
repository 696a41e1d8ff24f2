import {getErrorMessage} from '../../entities/errorMessages';
import {useOverlays} from '../../navigation/useOverlays';
import {useFollow} from '../../services/profiles/useFollow';

/** `useFollow`, with a toast when the change fails. */
export function useFollowAction(userId: string, isFollowingOnServer: boolean): ReturnType<typeof useFollow> {
    const {showToast} = useOverlays();
    return useFollow(userId, isFollowingOnServer, error => showToast(getErrorMessage(error)));
}
