import {Clock} from './common/clock.js';
import {Config} from './config/config.js';
import {createApp} from './create-app.js';
import {assertVideoToolsInstalled} from './media/processing/run-media-tool.js';

const config = new Config(process.env);
await assertVideoToolsInstalled();
const app = await createApp({config, clock: new Clock()});
app.enableShutdownHooks();
await app.listen(config.env.PORT, config.env.HOST);
