import {Controller, Get} from '@nestjs/common';
import {ApiQuery, ApiResponse} from '@nestjs/swagger';
import {ApiException} from '../common/api-error.js';
import {socketFramesSchema} from './sockets.schemas.js';

/** Describes the socket and its frames in OpenAPI. Upgrade requests bypass it and reach `SocketServer`. */
@Controller('ws')
export class SocketsController {
    @Get()
    @ApiQuery({name: 'token', type: String})
    @ApiResponse({status: 101, description: 'The frames that each side sends', standardSchema: socketFramesSchema})
    rejectPlainRequest(): never {
        throw new ApiException('invalid_request', 'GET /ws requires a WebSocket upgrade');
    }
}
