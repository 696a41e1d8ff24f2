import type {ReactElement} from 'react';

import {StatRow} from '../../components/StatRow';
import {Text} from '../../components/Text';
import type {Dish} from '../../entities/Dish';
import {formatRecord, formatWinRate} from '../../entities/DishRecord';
import {useAccount} from '../../services/ServicesContext';
import {DishEntryHighlights} from '../Competitions/DishEntryHighlights';
import {DishEntryList} from '../Competitions/DishEntryList';
import {DishRankings} from '../Rankings/DishRankings';
import {DishHero} from './DishHero';
import {DishOwnerRow} from './DishOwnerRow';
import {DishStatusNotice} from './DishStatusNotice';
import {MatchupHistorySection} from './MatchupHistorySection';
import {ReactionsSection} from './ReactionsSection';
import {RecipeSection} from './RecipeSection';

export function DishSections({dish}: {dish: Dish}): ReactElement {
    const isOwner = dish.owner.id === useAccount().userId;
    const hasBeenPublished = dish.status === 'live' || dish.status === 'hidden';
    const stats = [
        {label: 'Record', value: formatRecord(dish)},
        {label: 'Win rate', value: formatWinRate(dish)},
        {label: 'Rating', value: String(dish.rating)},
    ];

    return (
        <>
            <DishHero dish={dish} />
            <DishStatusNotice dish={dish} />
            <DishEntryHighlights dishId={dish.id} />
            <DishOwnerRow dish={dish} />
            {dish.story !== '' && <Text selectable>{dish.story}</Text>}
            <StatRow stats={stats} />
            <RecipeSection dish={dish} isOwner={isOwner} />
            {dish.status === 'live' && <DishRankings dishId={dish.id} />}
            <DishEntryList dishId={dish.id} />
            {hasBeenPublished && <ReactionsSection dishId={dish.id} isOwner={isOwner} />}
            {hasBeenPublished && isOwner && <MatchupHistorySection dishId={dish.id} />}
        </>
    );
}
