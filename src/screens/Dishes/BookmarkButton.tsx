import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useBookmarkToggle} from '../../services/bookmarks/useBookmarks';

interface Props {
    dishId: string;
    title: string;
    /** Left off during a reveal, where the toast would cover the next pair's Skip button. */
    hasConfirmationToast?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function BookmarkButton({dishId, title, hasConfirmationToast = false, style}: Props): ReactElement {
    const {showError, showToast} = useOverlays();
    const isOffline = useIsOffline();
    const {isBookmarked, setBookmarked} = useBookmarkToggle(dishId);

    async function toggleBookmark(): Promise<void> {
        try {
            await setBookmarked(!isBookmarked);
            if (hasConfirmationToast && !isBookmarked) {
                showToast('Saved to Want to cook, in Profile.');
            }
        } catch (error) {
            showError(error);
        }
    }

    return (
        <IconButton
            variant={isBookmarked ? 'tonal' : 'overlay'}
            icon={isBookmarked ? 'bookmark-check' : 'bookmark'}
            label={isBookmarked ? `Remove ${title} from Want to cook` : `Save ${title} to Want to cook`}
            isDisabled={isOffline}
            onPress={toggleBookmark}
            style={style}
        />
    );
}
