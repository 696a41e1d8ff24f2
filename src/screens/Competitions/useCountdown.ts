import {DateTime} from 'luxon';
import {useEffect, useState} from 'react';

import {type Competition, formatCountdown, getNextDeadline} from '../../entities/Competition';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useReloadCompetitions} from '../../services/competitions/useCompetitions';

const TICK_INTERVAL_MS = 15_000;

/** Counts down while the screen is visible. Past the deadline it refetches until the server reports the next state. */
export function useCountdown(competition: Competition): {label: string; now: DateTime} {
    const reloadCompetitions = useReloadCompetitions();
    const isVisible = useIsScreenVisible();
    const [now, setNow] = useState<DateTime>(() => DateTime.now());
    const deadline = getNextDeadline(competition);

    useEffect(() => {
        if (!isVisible || deadline === null) {
            return undefined;
        }
        const updateTime = (): void => setNow(DateTime.now());
        const firstTick = setTimeout(updateTime);
        const interval = setInterval(() => {
            updateTime();
            if (DateTime.fromISO(deadline) <= DateTime.now()) {
                void reloadCompetitions();
            }
        }, TICK_INTERVAL_MS);
        return () => {
            clearTimeout(firstTick);
            clearInterval(interval);
        };
    }, [isVisible, deadline, reloadCompetitions]);

    return {label: formatCountdown(competition, now), now};
}
