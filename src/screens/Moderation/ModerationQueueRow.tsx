import type {ReactElement} from 'react';

import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../navigation/useNavigation';
import {useOpenCaseCountText} from '../../services/moderation/useModeration';

export function ModerationQueueRow(): ReactElement {
    const navigation = useNavigation();
    const countText = useOpenCaseCountText();

    return (
        <ListRow
            icon="shield"
            title="Moderation queue"
            value={countText && `${countText} open`}
            hasChevron
            onPress={() => navigation.push('Moderation/ModerationQueue')}
        />
    );
}
