import {Module} from '@nestjs/common';
import {RecipesRepository} from './recipes.repository.js';
import {RecipesService} from './recipes.service.js';

@Module({providers: [RecipesRepository, RecipesService], exports: [RecipesService]})
export class RecipesModule {}
