import type {Schemas} from './ApiTypes';

export type NearbyMatchup = Schemas['NearbyMatchup'];
