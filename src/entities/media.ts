import type {components} from '../definitions/api';

export type Media = components['schemas']['Media'];
