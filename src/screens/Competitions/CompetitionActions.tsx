import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import type {Competition} from '../../entities/Competition';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';
import {useVotePool} from '../../services/votes/useVotePool';

export function CompetitionActions({competition: {id, title, state}}: {competition: Competition}): ReactElement {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const {selectPool} = useVotePool();

    function judgeEntries(): void {
        selectPool({id, title});
        navigation.selectTab('Vote');
    }

    return (
        <ButtonRow>
            <Button title="Judge" icon="swords" isDisabled={isOffline} onPress={judgeEntries} />
            {state === 'open' && (
                <Button
                    title="Enter a dish"
                    variant="secondary"
                    isDisabled={isOffline}
                    onPress={() => navigation.push('Competitions/EnterCompetition', {competitionId: id})}
                />
            )}
        </ButtonRow>
    );
}
