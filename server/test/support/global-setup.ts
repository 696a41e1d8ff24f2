import {execFileSync} from 'node:child_process';
import {createTemporaryDatabase, dropDatabase} from '../../dev/database-admin.js';

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase(project) {
    const templateUrl = await createTemporaryDatabase();
    // TypeORM imports the migration files itself, which needs the TypeScript loader of a separate process.
    execFileSync(process.execPath, ['--import', '@oxc-node/core/register', 'src/cli/run-migrations.ts'], {
        env: {...process.env, DATABASE_URL: templateUrl},
    });
    project.provide('templateDatabaseUrl', templateUrl);
    return () => dropDatabase(templateUrl);
}
