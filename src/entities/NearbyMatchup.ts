import type {components} from '../definitions/api';

export type NearbyMatchup = components['schemas']['NearbyMatchup'];
