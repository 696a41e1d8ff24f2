import type {ReactElement} from 'react';

import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {SegmentedControl} from '../../components/SegmentedControl';
import {type DistanceKm, DISTANCES_KM} from '../../entities/DiscoverResult';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {useLocationAction} from '../Profile/useLocationAction';
import {DiscoverSection} from './DiscoverSection';

interface Props {
    km: DistanceKm;
    onChangeDistance(km: DistanceKm): void;
}

const DISTANCE_OPTIONS = DISTANCES_KM.map(km => ({value: km, label: `${km} km`}));

export function NearbySections({km, onChangeDistance}: Props): ReactElement {
    const {cityName} = useCurrentUser();
    const locationAction = useLocationAction();

    if (cityName === null) {
        return (
            <Card>
                <EmptyState
                    isCompact
                    icon="map-pin"
                    title="Find cooks near you"
                    message="Choose your city to see who is cooking nearby. Other cooks never see the city itself."
                    action={locationAction}
                />
            </Card>
        );
    }

    return (
        <>
            <SegmentedControl options={DISTANCE_OPTIONS} value={km} onChange={onChangeDistance} />
            <DiscoverSection title={`Chefs near ${cityName}`} source={{type: 'nearby', subject: 'chef', km}} />
            <DiscoverSection title="Cooked nearby" source={{type: 'nearby', subject: 'dish', km}} />
        </>
    );
}
