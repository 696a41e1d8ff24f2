import type {Schemas} from './ApiTypes';

export type DiscoverResult = Schemas['DiscoverResult'];
export type DiscoverSubject = 'chef' | 'dish';

export const DISTANCES_KM = [10, 50, 200] as const;
export type DistanceKm = (typeof DISTANCES_KM)[number];

export type DiscoverSource =
    | {type: 'nearby'; subject: DiscoverSubject; km: DistanceKm}
    | {type: 'search'; subject: DiscoverSubject; text: string}
    | {type: 'following'; subject: 'dish'};

export function getDiscoverResultId({dish, chef}: DiscoverResult): string {
    return dish?.id ?? chef.id;
}
