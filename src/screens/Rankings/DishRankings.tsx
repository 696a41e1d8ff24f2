import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RankMovement} from '../../components/RankMovement';
import {RowGroup} from '../../components/RowGroup';
import {SectionFallback} from '../../components/SectionFallback';
import {SectionHeader} from '../../components/SectionHeader';
import {RowsSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {hasErrorCode} from '../../entities/ApiError';
import {formatMovement, formatRank, MIN_WIDE_RANK} from '../../entities/Rank';
import type {LeagueRank, LeagueType} from '../../entities/Standing';
import {useOverlays} from '../../navigation/useOverlays';
import {useDishRankings} from '../../services/rankings/useRankings';
import {spacing} from '../../styles/metrics';
import {ProvisionalLegend} from './ProvisionalMark';
import {RankChart} from './RankChart';

const LEAGUE_ICONS: Record<LeagueType, IconName> = {
    worldwide: 'globe',
    regional: 'map-pin',
    season: 'calendar',
};

const styles = StyleSheet.create({
    figures: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md},
    stackedFigures: {flexDirection: 'column-reverse', alignItems: 'flex-end'},
});

function LeagueRankRow({leagueRank: {league, name, rank, movement, isFinal}}: {leagueRank: LeagueRank}): ReactElement {
    const title = `${name} ${league === 'season' ? 'Season' : 'League'}`;

    return (
        <ListRow
            icon={LEAGUE_ICONS[league]}
            title={title}
            label={`${title}: rank ${rank}, ${isFinal ? 'final' : formatMovement(movement)}`}
            details={
                <View style={rank < MIN_WIDE_RANK ? styles.figures : styles.stackedFigures}>
                    {isFinal ? (
                        <Text variant="caption" color="textMuted">
                            Final
                        </Text>
                    ) : (
                        <RankMovement movement={movement} />
                    )}
                    <Text variant="heading">{formatRank(rank)}</Text>
                </View>
            }
        />
    );
}

function RankHistoryCard({leagueRanks}: {leagueRanks: LeagueRank[]}): ReactElement | null {
    const {showActionSheet} = useOverlays();
    const [selectedLeague, setSelectedLeague] = useState<LeagueType>('worldwide');
    const selectedRank = leagueRanks.find(({league}) => league === selectedLeague) ?? leagueRanks[0];

    if (selectedRank === undefined) {
        return null;
    }

    function showLeagues(): void {
        showActionSheet({
            title: 'Show the chart for',
            actions: leagueRanks.map(({league, name}) => ({
                title: name,
                icon: LEAGUE_ICONS[league],
                onPress: () => setSelectedLeague(league),
            })),
        });
    }

    return (
        <Card>
            <SectionHeader
                title="Last 8 weeks"
                {...(leagueRanks.length > 1
                    ? {
                          action: {
                              title: selectedRank.name,
                              label: `League of the chart: ${selectedRank.name}`,
                              onPress: showLeagues,
                          },
                      }
                    : {detail: selectedRank.name})}
            />
            <RankChart history={selectedRank.history} liveRank={selectedRank.rank} />
            {selectedRank.history.every(({rank}) => rank === null) && (
                <Text variant="caption" color="textMuted">
                    The line starts with next week's standings.
                </Text>
            )}
        </Card>
    );
}

/** Renders nothing for a dish that is not ranked, such as one whose owner is suspended. */
export function DishRankings({dishId}: {dishId: string}): ReactElement | null {
    const query = useDishRankings(dishId);

    if (query.data === undefined) {
        return hasErrorCode(query.error, 'not_found') ? null : (
            <SectionFallback query={query} skeleton={<RowsSkeleton count={2} />} />
        );
    }
    const {leagues, isProvisional} = query.data;

    return (
        <>
            <RankHistoryCard leagueRanks={leagues.filter(({isFinal}) => !isFinal)} />
            <RowGroup>
                {leagues.map(leagueRank => (
                    <LeagueRankRow key={leagueRank.league} leagueRank={leagueRank} />
                ))}
            </RowGroup>
            {isProvisional && <ProvisionalLegend />}
        </>
    );
}
