import type {ReactElement} from 'react';

import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {StatRow} from '../../components/StatRow';
import type {PublicProfile} from '../../entities/PublicProfile';
import {formatRank} from '../../entities/Rank';

export function ChefStats({profile}: {profile: PublicProfile}): ReactElement {
    const {chefRating, worldwideRank, regionalRank, region} = profile;

    if (chefRating === null || worldwideRank === null) {
        return (
            <RowGroup>
                <ListRow icon="chef-hat" title="Unranked" subtitle="A chef rating starts with the first dish." />
            </RowGroup>
        );
    }
    const stats = [
        {label: 'Chef rating', value: String(chefRating)},
        {label: 'Worldwide', value: formatRank(worldwideRank)},
        ...(region && regionalRank !== null ? [{label: region.name, value: formatRank(regionalRank)}] : []),
    ];

    return <StatRow stats={stats} />;
}
