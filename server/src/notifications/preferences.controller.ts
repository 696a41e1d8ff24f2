import {Body, Controller, Get, Patch} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {RespondWith} from '../common/http.decorators.js';
import {
    type PreferenceChanges,
    preferenceChangesSchema,
    type Preferences,
    preferencesSchema,
} from './notifications.schemas.js';
import {PreferencesService} from './preferences.service.js';

@Controller('me/notification-preferences')
export class PreferencesController {
    constructor(private readonly preferencesService: PreferencesService) {}

    @Get()
    @RespondWith(preferencesSchema)
    getPreferences(@CurrentUser() user: AuthenticatedUser): Promise<Preferences> {
        return this.preferencesService.getPreferences(user.id);
    }

    @Patch()
    @RespondWith(preferencesSchema)
    updatePreferences(
        @CurrentUser() user: AuthenticatedUser,
        @Body({schema: preferenceChangesSchema}) changes: PreferenceChanges,
    ): Promise<Preferences> {
        return this.preferencesService.updatePreferences(user, changes);
    }
}
