export { openEmbedded } from './embedded';
export { openPostgres } from './postgres';
