import {type DynamicModule, Module} from '@nestjs/common';
import {AuthModule} from './auth/auth.module.js';
import {type AppDependencies, CoreModule} from './core.module.js';
import {DishesModule} from './dishes/dishes.module.js';
import {DocumentsModule} from './documents/documents.module.js';
import {ProfilesModule} from './profiles/profiles.module.js';
import {SeasonsModule} from './seasons/seasons.module.js';
import {UsersModule} from './users/users.module.js';
import {VotesModule} from './votes/votes.module.js';

@Module({
    imports: [AuthModule, DishesModule, DocumentsModule, ProfilesModule, SeasonsModule, UsersModule, VotesModule],
})
export class AppModule {
    static forRoot(dependencies: AppDependencies): DynamicModule {
        return {module: AppModule, imports: [CoreModule.forRoot(dependencies)]};
    }
}
