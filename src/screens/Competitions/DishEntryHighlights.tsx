import type {ReactElement} from 'react';

import {ChipRow} from '../../components/ChipRow';
import {Notice} from '../../components/Notice';
import {describeDisqualification} from '../../entities/Entry';
import {getErrorCodeMessage} from '../../entities/ErrorMessage';
import {useDishEntries} from '../../services/competitions/useEntries';
import {AwardBadge} from './AwardBadge';

/** The awards of a dish and, for its owner, why a competition refused or disqualified it. */
export function DishEntryHighlights({dishId}: {dishId: string}): ReactElement {
    const {entries = [], refusals = []} = useDishEntries(dishId).data ?? {};
    const awardedEntries = entries.filter(entry => entry.awardRank !== null);
    const disqualifiedEntries = entries.filter(entry => entry.status === 'disqualified');

    return (
        <>
            {awardedEntries.length > 0 && (
                <ChipRow>
                    {awardedEntries.map(entry => (
                        <AwardBadge key={entry.id} entry={entry} />
                    ))}
                </ChipRow>
            )}
            {refusals.map(({competitionId, competitionTitle, code}) => (
                <Notice
                    key={competitionId}
                    title={`Posted, but not entered in ${competitionTitle ?? 'a competition'}`}
                    message={getErrorCodeMessage(code)}
                />
            ))}
            {disqualifiedEntries.map(entry => (
                <Notice
                    key={entry.id}
                    tone="warning"
                    title={`Disqualified from ${entry.competition.title}`}
                    message={describeDisqualification(entry)}
                />
            ))}
        </>
    );
}
