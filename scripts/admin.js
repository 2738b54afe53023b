import { existsSync } from 'node:fs';
import { build, SERVER } from './workspace.js';

// An existing build is left alone, since a server may be running from it.
if (!existsSync(SERVER)) await build(['--filter=@planner/api']);
process.argv.splice(2, 0, 'admin');
await import(SERVER);
