import type {Schemas} from './ApiTypes';

export type Media = Schemas['Media'];
