import {makeStyles} from '@rneui/themed';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsLargeText} from '../../components/accessibilitySettings';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {PODIUM_SIZE} from '../../components/Podium';
import {getStandingId} from '../../entities/Standing';
import {type StandingsFilter, useStandings} from '../../services/rankings/useRankings';
import {sizes, spacing} from '../../styles/metrics';
import {usePostDishAction} from '../Dishes/usePostDishAction';
import {ProvisionalLegend} from './ProvisionalMark';
import {StandingPodium} from './StandingPodium';
import {StandingRow} from './StandingRow';
import {StandingsSkeleton} from './StandingsSkeleton';

interface Props {
    filter: StandingsFilter;
    /** A past season, which no new dish can join. */
    isClosed?: boolean;
    header?: ReactNode;
    onUpdate: (updatedAtMs: number) => void;
    onRefresh: () => Promise<unknown>;
}

const useStyles = makeStyles(({colors}) => ({
    // The extra point is the border of the list's card, so that the columns line up.
    pinnedRow: {paddingHorizontal: sizes.screenMargin + 1, backgroundColor: colors.primaryMuted},
    rowLegend: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
    ownCard: {backgroundColor: colors.primaryMuted},
}));

export function StandingList({filter, isClosed = false, header, onUpdate, onRefresh}: Props): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const postDishAction = usePostDishAction();
    const isLargeText = useIsLargeText();
    const {query, ownStanding} = useStandings(filter);
    const standings = query.data ?? [];
    const hasPodium = standings.length >= PODIUM_SIZE;
    const headerItemCount = hasPodium ? PODIUM_SIZE : 0;
    // The legend follows the first mark that it explains.
    const legendIndex = standings.findIndex(standing => standing.isProvisional);

    useEffect(() => {
        onUpdate(query.dataUpdatedAt);
        return () => onUpdate(0);
    }, [onUpdate, query.dataUpdatedAt]);

    const emptyState = isClosed ? (
        <EmptyState icon="calendar" title="A quiet season" message="It ended without any standings to show." />
    ) : (
        <EmptyState
            icon="crown"
            title="First place is open"
            message="Nothing is ranked here yet. Post a dish and take it."
            action={postDishAction}
        />
    );

    return (
        <>
            <PagedList
                query={query}
                keyExtractor={getStandingId}
                renderItem={standing => (
                    <>
                        <StandingRow standing={standing} />
                        {standing === standings[legendIndex] && (
                            <View style={styles.rowLegend}>
                                <ProvisionalLegend />
                            </View>
                        )}
                    </>
                )}
                header={
                    <>
                        {header}
                        {/* With large text, a pinned row would leave no room for the list. */}
                        {ownStanding && isLargeText && (
                            <Card isPadded={false} style={styles.ownCard}>
                                <StandingRow standing={ownStanding} isPinned />
                            </Card>
                        )}
                        {hasPodium && <StandingPodium standings={standings.slice(0, PODIUM_SIZE)} />}
                        {legendIndex >= 0 && legendIndex < headerItemCount && <ProvisionalLegend />}
                    </>
                }
                headerItemCount={headerItemCount}
                skeleton={<StandingsSkeleton />}
                empty={emptyState}
                onRefresh={onRefresh}
            />
            {ownStanding && !isLargeText && (
                <View style={[styles.pinnedRow, {paddingBottom: insets.bottom}]}>
                    <StandingRow standing={ownStanding} isPinned />
                </View>
            )}
        </>
    );
}
