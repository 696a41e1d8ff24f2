import path from 'node:path';
import {snakeCase} from 'es-toolkit';
import {DataSource, DefaultNamingStrategy} from 'typeorm';

class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
    override columnName(propertyName: string): string {
        return snakeCase(propertyName);
    }
}

/** TypeORM owns the schema: entities declare it and migrations change it. Queries go through `Database`. */
export function createDataSource(databaseUrl: string): DataSource {
    const extension = path.extname(import.meta.filename);
    return new DataSource({
        type: 'postgres',
        url: databaseUrl,
        uuidExtension: 'pgcrypto',
        installExtensions: false,
        namingStrategy: new SnakeCaseNamingStrategy(),
        entities: [path.join(import.meta.dirname, `../**/*.entity${extension}`)],
        migrations: [path.join(import.meta.dirname, `migrations/*${extension}`)],
    });
}
