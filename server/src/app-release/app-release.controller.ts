import {Controller, Get} from '@nestjs/common';
import {z} from 'zod';
import {Public} from '../auth/access.decorators.js';
import {RespondWith} from '../common/http.decorators.js';
import {Config} from '../config/config.js';

const appReleaseSchema = z
    .object({
        minimumSuggestedVersion: z.string().nullable(),
        iosStoreUrl: z.string().nullable(),
        androidStoreUrl: z.string().nullable(),
    })
    .meta({id: 'AppRelease'});

@Controller('app-release')
export class AppReleaseController {
    constructor(private readonly config: Config) {}

    @Get()
    @Public()
    @RespondWith(appReleaseSchema)
    getAppRelease(): z.input<typeof appReleaseSchema> {
        const {env} = this.config;
        return {
            minimumSuggestedVersion: env.MINIMUM_SUGGESTED_VERSION ?? null,
            iosStoreUrl: env.IOS_STORE_URL ?? null,
            androidStoreUrl: env.ANDROID_STORE_URL ?? null,
        };
    }
}
