import sharp from 'sharp';
import { parseImageInfo } from '../parsing/imageInfo.js';
import { fetchActionApi, splitIntoBatches } from './actionApi.js';

const MAX_SIDE_LENGTH = 480;
const IMAGE_INFO_PARAMETERS = {
  action: 'query',
  format: 'json',
  formatversion: 2,
  prop: 'imageinfo',
  iiprop: 'url|mime|extmetadata',
  iiurlwidth: 500,
};

async function fetchImageInfosByTitle(context, titles) {
  const imageInfosByTitle = new Map();
  let continuation = {};
  while (continuation) {
    const parameters = new URLSearchParams({
      ...IMAGE_INFO_PARAMETERS,
      titles: titles.join('|'),
      ...continuation,
    });
    const response = await fetchActionApi(context, `${context.endpoints.commonsApiUrl}?${parameters}`);
    const { pages, normalized = [] } = response.query;
    for (const title of titles) {
      const pageTitle = normalized.find(({ from }) => from === title)?.to ?? title;
      const imageInfo = pages.find(page => page.title === pageTitle)?.imageinfo?.[0];
      if (imageInfo && !imageInfosByTitle.has(title)) imageInfosByTitle.set(title, imageInfo);
    }
    // Once every title has its current revision, a continuation only lists older revisions.
    continuation = imageInfosByTitle.size < titles.length ? response.continue : null;
  }
  return imageInfosByTitle;
}

/** Returns the thumbnail as WebP, or null when it was deleted or cannot be decoded. */
async function fetchImage({ cache, fetchBody, logMessage }, thumbnailUrl) {
  const skipImage = error => {
    logMessage(`Skipped ${thumbnailUrl}: ${error.message}`);
    return null;
  };
  let body;
  try {
    body = await cache.getOrLoad(thumbnailUrl, () => fetchBody(thumbnailUrl));
  } catch (error) {
    if (![400, 404, 410].includes(error.response?.statusCode)) throw error;
    return skipImage(error);
  }
  return sharp(body)
    .resize(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 70 })
    .toBuffer()
    .catch(skipImage);
}

/** Returns a map from person id to `{image, author, license, sourceUrl}` for the images with an allowed licence. */
export async function fetchLikenesses(context, people) {
  const likenessesById = new Map();
  let completedCount = 0;
  for (const batch of splitIntoBatches(people)) {
    const titles = [...new Set(batch.map(person => person.imageTitle))];
    const imageInfosByTitle = await fetchImageInfosByTitle(context, titles);
    for (const { id, imageTitle } of batch) {
      const parsedInfo = parseImageInfo(imageInfosByTitle.get(imageTitle));
      const image = parsedInfo && (await fetchImage(context, parsedInfo.thumbnailUrl));
      if (image) likenessesById.set(id, { image, ...parsedInfo.credit });
      completedCount += 1;
      context.reportProgress('Fetching likenesses', completedCount, people.length);
    }
  }
  return likenessesById;
}
