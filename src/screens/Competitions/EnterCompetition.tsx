import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {DishRow} from '../../components/DishRow';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {RowsSkeleton} from '../../components/Skeleton';
import type {EntryCandidate} from '../../entities/Entry';
import {getErrorCodeMessage} from '../../entities/ErrorMessage';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useCompetition} from '../../services/competitions/useCompetitions';
import {useEnterDish, useEntryCandidates} from '../../services/competitions/useEntries';

export default function EnterCompetition({competitionId}: ScreenProps<'Competitions/EnterCompetition'>): ReactElement {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const {requestConfirmation, showError, showToast} = useOverlays();
    const competitionQuery = useCompetition(competitionId);
    const query = useEntryCandidates(competitionId);
    const submission = useEnterDish(competitionId);
    const {refusalCode: newDishRefusalCode, ownEntry} = competitionQuery.data ?? {};

    async function enterDish({id, title}: EntryCandidate['dish']): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `Enter “${title}”?`,
            message: "It's one dish per cook. Once it has been judged, you can't swap it for another.",
            confirmTitle: 'Enter dish',
        });
        if (isConfirmed) {
            submission.mutate(id, {
                onSuccess() {
                    navigation.pop();
                    showToast("You're in. Good luck!");
                },
                onError: showError,
            });
        }
    }

    function describeCandidate({dish, refusalCode}: EntryCandidate): string {
        if (refusalCode === null) {
            return 'Eligible';
        }
        if (dish.id === ownEntry?.dish?.id) {
            return 'Your entry';
        }
        // The notice above the list already gives the reason that applies to every dish.
        return refusalCode === newDishRefusalCode ? 'Not eligible' : getErrorCodeMessage(refusalCode);
    }

    function renderCandidate(candidate: EntryCandidate): ReactElement {
        const {dish, refusalCode} = candidate;
        const button = refusalCode === null && (
            <Button
                title="Enter"
                label={`Enter ${dish.title}`}
                variant="tonal"
                isCompact
                isLoading={submission.isPending && submission.variables === dish.id}
                isDisabled={isOffline || submission.isPending}
                onPress={() => enterDish(dish)}
            />
        );
        return <DishRow dish={dish} subtitle={describeCandidate(candidate)} numberOfLines={0} action={button} />;
    }

    const header = (
        <>
            {newDishRefusalCode ? (
                <Notice tone="warning" message={getErrorCodeMessage(newDishRefusalCode)} />
            ) : (
                <Button
                    title="Post a new dish"
                    icon="camera"
                    isDisabled={isOffline}
                    onPress={() => navigation.showModal('Dishes/PostDish', {competitionId})}
                />
            )}
            {Boolean(query.data?.length) && <SectionHeader title="Your dishes" variant="overline" />}
        </>
    );

    return (
        <Screen offlineDetail="reconnect to enter">
            <PagedList
                query={query}
                keyExtractor={({dish}) => dish.id}
                renderItem={renderCandidate}
                header={header}
                skeleton={<RowsSkeleton />}
                empty={<EmptyState title="No dishes yet" message="Dishes that you post will be listed here." />}
                onRefresh={competitionQuery.refetch}
            />
        </Screen>
    );
}

EnterCompetition.options = createScreenOptions({title: 'Enter a dish'});
