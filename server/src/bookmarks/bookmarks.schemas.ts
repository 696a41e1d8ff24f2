import {createPageSchema} from '../common/pagination.js';
import {dishSchema} from '../dishes/dishes.schemas.js';

/** Items are whole dishes, so that the app can show each of them offline. */
export const bookmarkPageSchema = createPageSchema(dishSchema);
