import {englishDataset, englishRecommendedTransformers, RegExpMatcher} from 'obscenity';

/** Foods and kitchen terms that contain a listed term. They are matched without case or diacritics. */
const FOOD_TERMS = [
    'shii?take',
    'shito',
    'shishito',
    'cock.?a.?leekie',
    '(wood|black)?cock(le|tail|erel)',
    'spotted.dick',
    'cumin',
    'cumquat',
    'cumberland',
    'pissaladiere',
    'prick(s|ed|ing|ly)?\\b',
    'negroni',
    '(mole|arroz|frijol(es)?|ajo|recado|chile).negros?',
    'rapeseed',
    '(broccoli|cime.di).rape',
    'assam',
    'assort',
    'assiette',
];
const FOOD_PATTERN = new RegExp(FOOD_TERMS.join('|'), 'gi');

const matcher = new RegExpMatcher({...englishDataset.build(), ...englishRecommendedTransformers});

/** Returns the distinct listed terms that `text` contains, in any of the spellings that evade a plain search. */
export function findAbusiveTerms(text: string): string[] {
    const foldedText = text.normalize('NFKD').replace(/[\p{Mark}\p{Default_Ignorable_Code_Point}]/gu, '');
    const terms = matcher
        .getAllMatches(foldedText.replace(FOOD_PATTERN, ' '))
        .flatMap(match => englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord ?? []);
    return [...new Set(terms)].toSorted();
}
