import {type DynamicModule, Module} from '@nestjs/common';
import {AccountDeletionModule} from './account-deletion/account-deletion.module.js';
import {AppReleaseModule} from './app-release/app-release.module.js';
import {AuthModule} from './auth/auth.module.js';
import {BookmarksModule} from './bookmarks/bookmarks.module.js';
import {BlocksModule} from './blocks/blocks.module.js';
import {CompetitionsModule} from './competitions/competitions.module.js';
import {type AppDependencies, CoreModule} from './core.module.js';
import {DiscoverModule} from './discover/discover.module.js';
import {DishesModule} from './dishes/dishes.module.js';
import {DocumentsModule} from './documents/documents.module.js';
import {HistoryModule} from './history/history.module.js';
import {ModerationModule} from './moderation/moderation.module.js';
import {NearbyMatchupsModule} from './nearby-matchups/nearby-matchups.module.js';
import {OidcModule} from './oidc/oidc.module.js';
import {ProfilesModule} from './profiles/profiles.module.js';
import {RankingsModule} from './rankings/rankings.module.js';
import {ReactionsModule} from './reactions/reactions.module.js';
import {SeasonsModule} from './seasons/seasons.module.js';
import {SharingModule} from './sharing/sharing.module.js';
import {SocketsModule} from './sockets/sockets.module.js';
import {UsersModule} from './users/users.module.js';
import {VotesModule} from './votes/votes.module.js';

@Module({
    imports: [
        AccountDeletionModule,
        AppReleaseModule,
        AuthModule,
        BookmarksModule,
        BlocksModule,
        CompetitionsModule,
        DiscoverModule,
        DishesModule,
        DocumentsModule,
        HistoryModule,
        ModerationModule,
        NearbyMatchupsModule,
        OidcModule,
        ProfilesModule,
        RankingsModule,
        ReactionsModule,
        SeasonsModule,
        SharingModule,
        SocketsModule,
        UsersModule,
        VotesModule,
    ],
})
export class AppModule {
    static forRoot(dependencies: AppDependencies): DynamicModule {
        return {module: AppModule, imports: [CoreModule.forRoot(dependencies)]};
    }
}
