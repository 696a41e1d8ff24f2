import {DateTime} from 'luxon';
import type {ReactElement} from 'react';

import {CheckboxRow} from '../../components/CheckboxRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {type Competition, formatCountdown} from '../../entities/Competition';
import {getErrorCodeMessage} from '../../entities/ErrorMessage';
import {useRunningCompetitions} from '../../services/competitions/useCompetitions';

interface Props {
    selectedIds: string[];
    onChange(competitionIds: string[]): void;
}

/** Lists the competitions that a new dish can enter. A draft's earlier choice stays, with the reason for its refusal. */
export function CompetitionCheckboxes({selectedIds, onChange}: Props): ReactElement | null {
    const query = useRunningCompetitions();
    if (!query.data) {
        return query.isError ? (
            <Notice
                message="We couldn't load the open competitions."
                action={{title: 'Retry', onPress: query.refetch}}
            />
        ) : null;
    }
    const competitions = query.data.filter(({id, refusalCode}) => refusalCode === null || selectedIds.includes(id));

    function renderCheckbox(competition: Competition): ReactElement {
        const {id, title, refusalCode} = competition;
        const otherIds = selectedIds.filter(selectedId => selectedId !== id);
        return (
            <CheckboxRow
                key={id}
                title={`Enter ${title}`}
                subtitle={
                    refusalCode
                        ? getErrorCodeMessage(refusalCode)
                        : formatCountdown(competition, DateTime.fromMillis(query.dataUpdatedAt))
                }
                isChecked={selectedIds.includes(id)}
                onChange={isChecked => onChange(isChecked ? [...otherIds, id] : otherIds)}
            />
        );
    }

    return competitions.length > 0 ? <RowGroup>{competitions.map(renderCheckbox)}</RowGroup> : null;
}
