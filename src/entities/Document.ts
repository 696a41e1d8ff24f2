import type {paths} from '../definitions/api';
import type {Schemas} from './ApiTypes';

type ExtractDocumentName<Path> = Path extends `/documents/${infer Name}` ? Name : never;

export type DocumentContent = Schemas['Document'];
export type DocumentName = ExtractDocumentName<keyof paths>;

/** Known before the document has loaded. */
export const DOCUMENT_TITLES: Record<DocumentName, string> = {
    'community-rules': 'Community rules',
    'privacy-notice': 'Privacy notice',
    support: 'Support',
};
