// package.json starts this with `exec`, or SIGTERM would stop npm's shell and leave the server
// running. The half after `||` is for Windows, which has no `exec`.
import { build, SERVER } from './workspace.js';

await build();
// In this process, so that signals reach the server itself.
await import(SERVER);
