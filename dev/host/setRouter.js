import express from 'express';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { createHostApp } from '../../api/server/createHostApp.js';
import { STYLE_SETS } from '../../App/domain/styleSets.js';

const RETRY_AFTER_SECONDS = 1;

/**
 * Returns a router that serves `<directory>/sets` through the real server. The first request for a set calls
 * `buildSet({styleId, outputDirectory})`. A request waits up to `holdTimeoutMs` for it, then gets 503 with
 * `Retry-After`, which the app honours.
 */
export function createSetRouter({ directory, buildSet, holdTimeoutMs = 2000 }) {
  const builds = new Map();
  const router = express.Router();

  function startBuild(styleId) {
    const build = buildSet({ styleId, outputDirectory: path.join(directory, 'sets') });
    builds.set(styleId, build);
    return build;
  }

  router.get('/sets/:styleId.zip', async (request, response, next) => {
    const { styleId } = request.params;
    if (!STYLE_SETS.some(({ id, isFree }) => id === styleId && !isFree)) return next();
    try {
      const build = builds.get(styleId) ?? startBuild(styleId);
      if (await Promise.race([build.then(() => true), wait(holdTimeoutMs, false, { ref: false })])) next();
      else response.set('Retry-After', String(RETRY_AFTER_SECONDS)).sendStatus(503);
    } catch (error) {
      builds.delete(styleId);
      console.error(`Set ${styleId} failed to build: ${error.message}`);
      response.sendStatus(500);
    }
  });
  router.get('/sets/*fileName', createHostApp({ directory }));
  return router;
}
