import { once } from 'node:events';
import express from 'express';
import sharp from 'sharp';
import { ENTITIES, LISTED_PEOPLE, METADATA_BY_TITLE, REDIRECTS } from './fixtures.js';

function sendQueryResult(request, response) {
  const { query } = request.body;
  const [startYear, endYear] = [...query.matchAll(/"(-?\d+)-01-01T/g)].map(match => Number(match[1]));
  const isListed = ({ birthYear, stateLabel }) =>
    stateLabel
      ? query.includes(`"${stateLabel}"@en`)
      : query.includes('wdt:P569') && birthYear >= startYear && birthYear < endYear;
  const bindings = LISTED_PEOPLE.filter(isListed).map(({ id }) => ({
    item: { type: 'uri', value: `http://www.wikidata.org/entity/${id}` },
  }));
  response.json({ head: { vars: ['item'] }, results: { bindings } });
}

function sendEntities(request, response) {
  const findEntity = id =>
    ENTITIES.find(entity => entity.id === (REDIRECTS[id] ?? id)) ?? { id, missing: '' };
  response.json({
    entities: Object.fromEntries(request.query.ids.split('|').map(id => [id, findEntity(id)])),
  });
}

/** Describes one title a response, so that every batch needs `continue`. */
function sendImageInfo(request, response) {
  const titles = request.query.titles.split('|');
  const titleIndex = Number(request.query.iicontinue ?? 0);
  const createImageInfo = title => ({
    mime: 'image/png',
    thumburl: `http://${request.host}/thumbnails/${encodeURIComponent(title)}`,
    descriptionurl: `https://commons.example/${title}`,
    extmetadata: METADATA_BY_TITLE[title],
  });
  const pages = titles.map((title, index) => ({
    title,
    imageinfo: index === titleIndex ? [createImageInfo(title)] : undefined,
  }));
  const hasMore = titleIndex + 1 < titles.length;
  response.json({
    continue: hasMore ? { iicontinue: titleIndex + 1, continue: '||' } : undefined,
    query: { pages },
  });
}

async function sendThumbnail(request, response) {
  const image = sharp({ create: { width: 500, height: 1000, channels: 3, background: 'gray' } });
  response.type('png').send(await image.png().toBuffer());
}

/**
 * Starts a loopback stand-in for the query service, Wikidata and Commons. `interceptRequest` is Express middleware
 * that runs first and injects faults.
 */
export async function startWikimediaStandIn(interceptRequest = (request, response, next) => next()) {
  const requests = [];
  const app = express()
    .use(express.urlencoded(), (request, response, next) => {
      requests.push({ path: request.path, query: request.query, userAgent: request.get('user-agent') });
      interceptRequest(request, response, next);
    })
    .post('/sparql', sendQueryResult)
    .get('/wikidata/w/api.php', sendEntities)
    .get('/commons/w/api.php', sendImageInfo)
    .get('/thumbnails/:title', sendThumbnail);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    requests,
    endpoints: {
      sparqlUrl: `${origin}/sparql`,
      wikidataApiUrl: `${origin}/wikidata/w/api.php`,
      commonsApiUrl: `${origin}/commons/w/api.php`,
    },
    stop: () => server[Symbol.asyncDispose](),
  };
}
