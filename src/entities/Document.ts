import type {components, paths} from '../definitions/api';

type ExtractDocumentName<Path> = Path extends `/documents/${infer Name}` ? Name : never;

export type DocumentContent = components['schemas']['Document'];
export type DocumentName = ExtractDocumentName<keyof paths>;
