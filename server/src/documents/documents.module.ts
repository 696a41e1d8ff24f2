import {Module} from '@nestjs/common';
import {DocumentPagesController} from './document-pages.controller.js';
import {DocumentsController} from './documents.controller.js';

@Module({controllers: [DocumentPagesController, DocumentsController]})
export class DocumentsModule {}
