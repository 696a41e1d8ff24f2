// Compares the entities with a freshly migrated database. With a name, writes the difference as a migration.
// Without one, fails if there is a difference.
import {writeFile} from 'node:fs/promises';
import {createTemporaryDatabase, dropDatabase} from '../dev/database-admin.js';
import {createDataSource} from '../src/database/data-source.js';

function formatStatements(queries: {query: string}[]): string {
    return queries.map(({query}) => `        await queryRunner.query(\`${query}\`);`).join('\n');
}

const migrationName = process.argv[2];
const databaseUrl = await createTemporaryDatabase();
const dataSource = createDataSource(databaseUrl);
try {
    await dataSource.initialize();
    await dataSource.runMigrations();
    const {upQueries, downQueries} = await dataSource.driver.createSchemaBuilder().log();
    if (upQueries.length === 0) {
        console.log('The migrations match the entities');
    } else if (migrationName) {
        const timestamp = Date.now();
        const filePath = `src/database/migrations/${timestamp}-${migrationName}.ts`;
        await writeFile(
            filePath,
            `import type {MigrationInterface, QueryRunner} from 'typeorm';

export class ${migrationName}${timestamp} implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
${formatStatements(upQueries)}
    }

    async down(queryRunner: QueryRunner): Promise<void> {
${formatStatements(downQueries.toReversed())}
    }
}
`,
        );
        console.log(`Wrote ${filePath}`);
    } else {
        console.error(`The migrations lack these statements:\n${upQueries.map(({query}) => query).join('\n')}`);
        process.exitCode = 1;
    }
} finally {
    if (dataSource.isInitialized) {
        await dataSource.destroy();
    }
    await dropDatabase(databaseUrl);
}
