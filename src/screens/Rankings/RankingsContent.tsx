import {type ReactElement, useState} from 'react';

import {QueryFallback} from '../../components/QueryFallback';
import {ScrollContent} from '../../components/ScrollContent';
import {useLeagues} from '../../services/rankings/useRankings';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {LocationRequiredState} from '../Vote/LocationRequiredState';
import {LeagueProgress} from './LeagueProgress';
import {NearbyMatchupList} from './NearbyMatchupList';
import type {RankingsSelection} from './RankingsControls';
import {SeasonPicker} from './SeasonPicker';
import {StandingList} from './StandingList';
import {StandingsSkeleton} from './StandingsSkeleton';

interface Props {
    selection: RankingsSelection;
    /** Receives the time at which the shown standings were loaded, or 0 while none are shown. */
    onUpdate: (updatedAtMs: number) => void;
}

export function RankingsContent({selection: {league, view}, onUpdate}: Props): ReactElement {
    const {region} = useCurrentUser();
    const leaguesQuery = useLeagues();
    const [selectedSeasonId, setSelectedSeasonId] = useState<string>();

    if (view === 'nearby' || (league === 'regional' && region === null)) {
        return region ? (
            <NearbyMatchupList region={region} />
        ) : (
            <ScrollContent>
                <LocationRequiredState />
            </ScrollContent>
        );
    }
    const listProps = {onUpdate, onRefresh: leaguesQuery.refetch};
    if (league === 'worldwide') {
        return <StandingList key={`worldwide:${view}`} filter={{league, subject: view}} {...listProps} />;
    }
    if (leaguesQuery.data === undefined) {
        return (
            <ScrollContent>
                <QueryFallback query={leaguesQuery} skeleton={<StandingsSkeleton />} />
            </ScrollContent>
        );
    }

    const {regional, currentSeason, pastSeasons} = leaguesQuery.data;
    if (league === 'regional') {
        return regional?.isActive === false ? (
            <ScrollContent onRefresh={leaguesQuery.refetch}>
                <LeagueProgress league={regional} />
            </ScrollContent>
        ) : (
            <StandingList key={`regional:${view}`} filter={{league, subject: view}} {...listProps} />
        );
    }

    const season = pastSeasons.find(({id}) => id === selectedSeasonId) ?? currentSeason;
    return (
        <StandingList
            key={`${season.id}:${view}`}
            filter={{league, subject: view, seasonId: season.id}}
            isClosed={season !== currentSeason}
            header={
                <SeasonPicker
                    season={season}
                    seasons={[currentSeason, ...pastSeasons]}
                    onSelect={setSelectedSeasonId}
                />
            }
            {...listProps}
        />
    );
}
