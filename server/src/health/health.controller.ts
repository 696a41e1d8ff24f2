import {Controller, Get} from '@nestjs/common';
import sql from 'sql-template-tag';
import {z} from 'zod';
import {Public} from '../auth/access.decorators.js';
import {ApiException} from '../common/api-error.js';
import {RespondWith} from '../common/http.decorators.js';
import {Database} from '../database/database.js';

const healthSchema = z.object({status: z.literal('ok')});

@Controller('health')
export class HealthController {
    constructor(private readonly database: Database) {}

    @Get()
    @Public()
    @RespondWith(healthSchema)
    async getHealth(): Promise<z.input<typeof healthSchema>> {
        try {
            await this.database.execute(sql`SELECT 1`);
        } catch {
            throw new ApiException('service_unavailable', 'the database at DATABASE_URL is unreachable');
        }
        return {status: 'ok'};
    }
}
