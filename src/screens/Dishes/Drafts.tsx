import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useDrafts} from '../../services/drafts/useDrafts';
import {DraftCard} from './DraftCard';

export default function Drafts(): ReactElement {
    const navigation = useNavigation();
    const drafts = useDrafts();

    return (
        <ScrollScreen offlineDetail="reconnect to resume">
            {drafts.map(draft => (
                <DraftCard key={draft.id} draft={draft} />
            ))}
            {drafts.length === 0 && (
                <EmptyState
                    icon="pencil"
                    title="No drafts"
                    message="A dish you start but don't finish posting waits for you here."
                    action={{title: 'Post a dish', onPress: () => navigation.showModal('Dishes/PostDish')}}
                />
            )}
        </ScrollScreen>
    );
}

Drafts.options = createScreenOptions({title: 'Drafts'});
