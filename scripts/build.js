import { build } from './workspace.js';

await build(process.argv.slice(2));
