import {Clock} from './common/clock.js';
import {Config} from './config/config.js';
import {createApp} from './create-app.js';

const config = new Config(process.env);
const app = await createApp({config, clock: new Clock()});
app.enableShutdownHooks();
await app.listen(config.env.PORT, config.env.HOST);
