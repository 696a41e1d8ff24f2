import type {Schemas} from './ApiTypes';

export type ReactionType = Schemas['ReactionType'];
export type DishReactions = Schemas['DishReactions'];

export const REACTION_PRESETS = {
    beautiful_plating: {title: 'Beautiful plating', icon: 'sparkles'},
    great_story: {title: 'Great story', icon: 'book-open'},
    bold_idea: {title: 'Bold idea', icon: 'lightbulb'},
    would_cook: {title: "I'd cook this", icon: 'cooking-pot'},
} as const satisfies Record<ReactionType, {title: string; icon: string}>;

export const REACTION_TYPES = Object.keys(REACTION_PRESETS) as ReactionType[];

/** The totals as they will be once the server has stored `ownReaction`. */
export function applyOwnReaction(reactions: DishReactions, ownReaction: ReactionType | null): DishReactions {
    const totals = reactions.totals.map(({type, count}) => ({
        type,
        count: count + Number(type === ownReaction) - Number(type === reactions.ownReaction),
    }));
    return {...reactions, totals, ownReaction};
}
