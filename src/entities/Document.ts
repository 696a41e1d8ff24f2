import type {paths} from '../definitions/api';
import type {Schemas} from './ApiTypes';

type ExtractDocumentName<Path> = Path extends `/documents/${infer Name}` ? Name : never;

export type DocumentContent = Schemas['Document'];
export type DocumentName = ExtractDocumentName<keyof paths>;
