export { buildCatalogue, type BuildOptions } from './build';
export { picturesFor } from './pictures';
