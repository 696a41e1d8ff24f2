import type {ReactElement} from 'react';

import {SectionHeader} from '../../components/SectionHeader';
import {useNavigation} from '../../navigation/useNavigation';
import {useDrafts} from '../../services/drafts/useDrafts';
import {DraftCard} from './DraftCard';

/** Shows the draft that is on its way, or else the newest, and links to the others. */
export function DraftsSection(): ReactElement | null {
    const navigation = useNavigation();
    const drafts = useDrafts();
    const shownDraft = drafts.find(draft => draft.status !== 'editing') ?? drafts[0];

    if (shownDraft === undefined) {
        return null;
    }
    const action = {
        title: 'See all',
        label: 'See all drafts',
        onPress: () => navigation.push('Dishes/Drafts'),
    };

    return (
        <>
            <SectionHeader
                title={drafts.length > 1 ? `Drafts (${drafts.length})` : 'Drafts'}
                action={drafts.length > 1 ? action : undefined}
            />
            <DraftCard draft={shownDraft} />
        </>
    );
}
