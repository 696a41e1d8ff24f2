import type {INestApplicationContext} from '@nestjs/common';
import type {AuthenticatedUser} from '../src/auth/authenticated-user.js';
import {type DishResponse, newDishSchema} from '../src/dishes/dishes.schemas.js';
import {DishesService} from '../src/dishes/dishes.service.js';
import type {MediaType} from '../src/media/media.entity.js';
import {UploadsService} from '../src/media/uploads/uploads.service.js';
import {renderSampleVideo} from './render-sample-video.js';
import type {CatalogDish} from './seed/dish-catalog.js';

/** Uploads the picture and posts the dish through the services that the app's requests reach. */
export async function postDish(
    app: INestApplicationContext,
    owner: Pick<AuthenticatedUser, 'id' | 'role' | 'status'>,
    dish: CatalogDish,
    mediaType: MediaType = 'photo',
): Promise<DishResponse> {
    const picture = await dish.loadPicture();
    const content = mediaType === 'video' ? await renderSampleVideo(picture) : picture;
    const uploadsService = app.get(UploadsService);
    const {id: uploadId} = await uploadsService.createUpload(owner.id, {
        mediaType,
        byteLength: content.length,
    });
    await uploadsService.appendChunk(owner.id, uploadId, 0, content);
    return app.get(DishesService).createDish(owner, newDishSchema.parse({...dish, uploadId}));
}
