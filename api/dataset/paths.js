import { fileURLToPath } from 'node:url';

export const resolveProjectPath = relativePath =>
  fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));

export const CONTENT_DIRECTORY = resolveProjectPath('api/content');
export const ASSETS_DIRECTORY = resolveProjectPath('build/assets');
export const CACHE_DIRECTORY = resolveProjectPath('build/cache');
export const DATABASE_FILE_NAME = 'qianqiu.sqlite';
