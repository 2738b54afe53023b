import { build } from './workspace.js';

// npm runs this when it packs or installs from git, and both need a build. pnpm runs it after each
// of its own installs, including the one that a build begins with.
const isPnpmInstall =
  process.env.npm_config_user_agent?.startsWith('pnpm') && process.env.npm_command !== 'pack';

if (!isPnpmInstall) await build();
