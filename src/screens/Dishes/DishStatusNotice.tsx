import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {type Dish, getFailureMessage} from '../../entities/Dish';
import {useNavigation} from '../../navigation/useNavigation';
import {useDrafts} from '../../services/drafts/useDrafts';

/** Explains why a dish is not in the vote. Only its owner and moderators can open such a dish. */
export function DishStatusNotice({dish}: {dish: Dish}): ReactElement | null {
    const navigation = useNavigation();
    const draft = useDrafts().find(({dishId}) => dishId === dish.id);
    const failureMessage = getFailureMessage(dish);

    if (dish.status === 'processing') {
        return (
            <Notice
                icon="hourglass"
                title="Processing your video"
                message="It goes live as soon as it's ready. You can keep using Cloche."
            />
        );
    }
    if (failureMessage !== null) {
        const action = draft && {
            title: 'Open draft',
            onPress: () => navigation.showModal('Dishes/PostDish', {draftId: draft.id}),
        };
        return <Notice tone="error" title="Not posted" message={failureMessage} action={action} />;
    }
    if (dish.status !== 'hidden') {
        return null;
    }
    return dish.isUnderReview ? (
        <Notice
            tone="warning"
            icon="eye-off"
            title="Under review"
            message="This dish was reported. Other members can't see it until a moderator has looked."
        />
    ) : (
        <Notice
            tone="warning"
            icon="eye-off"
            title="Hidden by a moderator"
            message="This dish broke the community rules, so other members can't see it."
        />
    );
}
