import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ProgressBar} from '../../components/ProgressBar';
import {SectionHeader} from '../../components/SectionHeader';
import type {RegionalLeague} from '../../entities/Standing';

const styles = StyleSheet.create({
    container: {flexGrow: 1, justifyContent: 'center'},
});

export function LeagueProgress({league: {region, memberCount, minMembers}}: {league: RegionalLeague}): ReactElement {
    const progressText = `${memberCount} of ${minMembers} cooks`;

    return (
        <View style={styles.container}>
            <Card>
                <SectionHeader title={progressText} detail={`${minMembers - memberCount} to go`} />
                <ProgressBar progress={memberCount / minMembers} label={progressText} />
            </Card>
            <EmptyState
                icon="map-pin"
                title={`${region.name} is warming up`}
                message={`Its league opens with ${minMembers} cooks. Until then, Nearby matchups shows how the neighbors are doing.`}
            />
        </View>
    );
}
