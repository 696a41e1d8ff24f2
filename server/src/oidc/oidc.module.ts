import {Module} from '@nestjs/common';
import {AuthModule} from '../auth/auth.module.js';
import {UsersModule} from '../users/users.module.js';
import {OidcController} from './oidc.controller.js';
import {OidcRepository} from './oidc.repository.js';
import {OidcService} from './oidc.service.js';
import {RelyingParty} from './relying-party.js';

@Module({
    imports: [AuthModule, UsersModule],
    controllers: [OidcController],
    providers: [OidcRepository, OidcService, RelyingParty],
})
export class OidcModule {}
