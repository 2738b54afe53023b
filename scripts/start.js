import { build, SERVER } from './workspace.js';

await build();
// In this process, so that signals reach the server itself.
await import(SERVER);
