// `npm run dev`: runs the server, Metro and the browser preview until one exits or Ctrl-C stops them all.
import {existsSync} from 'node:fs';

import concurrently from 'concurrently';

const {PORT = '3000', CONTROL_PORT = '3001', METRO_PORT = '8081', PREVIEW_PORT = '5173'} = process.env;
const READY_MESSAGE = 'Server ready';

if (!existsSync('server/node_modules')) {
    console.error('server/node_modules is missing. Run `npm ci --prefix server` first.');
    process.exit(1);
}

const env = {PORT, CONTROL_PORT, PREVIEW_PORT};
const {commands, result} = concurrently(
    [
        {name: 'server', command: 'npm run --silent dev --prefix server', env},
        {name: 'metro', command: `react-native start --port ${METRO_PORT} --no-interactive`},
        {
            name: 'preview',
            command: `vite --config dev/vite.config.mts --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
            env,
        },
    ],
    {killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true},
);

// The preview is of no use until the server has migrated and seeded its database.
commands[0].stdout.subscribe(output => {
    if (output.toString().includes(READY_MESSAGE)) {
        console.log(`
  Cloche is running. Press Ctrl-C to stop.

  Preview      http://localhost:${PREVIEW_PORT}
  API          http://localhost:${PORT}
  Control API  http://127.0.0.1:${CONTROL_PORT}
  Metro        http://localhost:${METRO_PORT}
`);
    }
});

result.catch(() => {
    process.exitCode = 1;
});
