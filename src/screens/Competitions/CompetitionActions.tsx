import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import type {Competition} from '../../entities/Competition';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';
import {useVotePool} from '../../services/votes/useVotePool';
import {spacing} from '../../styles/metrics';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md},
    button: {flex: 1},
});

export function CompetitionActions({competition: {id, title, state}}: {competition: Competition}): ReactElement {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const {selectPool} = useVotePool();

    function judgeEntries(): void {
        selectPool({id, title});
        navigation.selectTab('Vote');
    }

    return (
        <View style={styles.row}>
            <Button title="Judge" icon="swords" isDisabled={isOffline} style={styles.button} onPress={judgeEntries} />
            {state === 'open' && (
                <Button
                    title="Enter a dish"
                    variant="secondary"
                    isDisabled={isOffline}
                    style={styles.button}
                    onPress={() => navigation.push('Competitions/EnterCompetition', {competitionId: id})}
                />
            )}
        </View>
    );
}
