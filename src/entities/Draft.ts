import {hasErrorCode} from './ApiError';
import type {CuisineTag} from './CuisineTag';
import type {NewDish} from './Dish';
import {validateStory, validateTitle} from './DishText';
import {getErrorMessage} from './ErrorMessage';
import {isRecipeTooLong} from './Recipe';
import type {StoredFile} from './StoredFile';
import {hasErrors, INVALID_TEXT_MESSAGE} from './TextValidation';

/** Sent as it is, with the upload id, to `POST /dishes`. */
export interface DraftForm extends Omit<NewDish, 'uploadId'> {
    story: string;
    tags: CuisineTag[];
    competitionIds: string[];
}

export interface DraftErrors {
    media?: string;
    title?: string;
    story?: string;
    recipe?: string;
    /** An error that belongs to no field. */
    form?: string;
}

/** A dish on the device, from its first input until it is live. */
export interface Draft {
    id: string;
    /** `paused` continues with Resume. `processing` waits for the server to transcode a video. */
    status: 'editing' | 'uploading' | 'paused' | 'processing';
    file: StoredFile | null;
    form: DraftForm;
    errors: DraftErrors;
    uploadId: string | null;
    /** The share of the file that the server has stored, from 0 to 1. */
    progress: number;
    /** The dish whose video is processing, or has failed to process. */
    dishId: string | null;
}

export function createDraft(id: string, competitionIds: string[] = []): Draft {
    return {
        id,
        status: 'editing',
        file: null,
        form: {title: '', story: '', tags: [], competitionIds},
        errors: {},
        uploadId: null,
        progress: 0,
        dishId: null,
    };
}

export function isDraftEmpty({id, file, form}: Draft): boolean {
    return file === null && JSON.stringify(form) === JSON.stringify(createDraft(id, form.competitionIds).form);
}

/** `POST /dishes` was neither accepted nor refused, so the dish may be live already. A repeated request would ignore any edit. */
export function isPostUnconfirmed({status, progress}: Draft): boolean {
    return status === 'paused' && progress === 1;
}

export function validateDraft({file, form}: Draft): DraftErrors {
    return {
        media: file === null ? 'Add a photo or video of your dish.' : undefined,
        title: validateTitle(form.title),
        story: validateStory(form.story),
        recipe: form.recipe && isRecipeTooLong(form.recipe) ? 'The recipe is too long. Shorten it to post.' : undefined,
    };
}

/** Assigns a refusal to the field that must change. Returns null when the same draft can succeed later. */
export function getRefusalErrors(error: unknown): DraftErrors | null {
    if (hasErrorCode(error, 'invalid_request')) {
        const {title, story, recipe, byteLength} = error.details?.fields ?? {};
        const errors = {
            media: byteLength && 'That file is empty. Choose another.',
            title: title && INVALID_TEXT_MESSAGE,
            story: story && INVALID_TEXT_MESSAGE,
            recipe: recipe && INVALID_TEXT_MESSAGE,
        };
        return hasErrors(errors) ? errors : {form: getErrorMessage(error)};
    }
    const isFileRefused = hasErrorCode(
        error,
        'photo_too_large',
        'video_too_large',
        'media_too_many_pixels',
        'media_unsupported',
        'media_corrupt',
        'video_too_long',
        'video_track_missing',
    );
    return isFileRefused ? {media: getErrorMessage(error)} : null;
}

export function describeDraftStatus({status, progress, errors}: Draft): string {
    const percentage = `${Math.floor(progress * 100)}%`;
    switch (status) {
        case 'uploading':
            return progress < 1 ? `Uploading ${percentage}` : 'Finishing up';
        case 'paused':
            return `Upload paused at ${percentage}`;
        case 'processing':
            return 'Processing your video';
        case 'editing':
            return Object.values(errors).find(Boolean) ?? 'Not posted yet';
    }
}
