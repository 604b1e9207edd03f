import { convert } from 'html-to-text';

const PUBLIC_DOMAIN_LICENSE = /^(Public domain|CC0( 1\.0)?)$/i;
const ATTRIBUTION_LICENSE = /^CC BY(-SA)? \d\.\d( [a-z]{2,3})?$/i;

const TEXT_OPTIONS = {
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: ' ' } },
    // Commons templates repeat their text in hidden elements for machines.
    { selector: '[style*="display: none"]', format: 'skip' },
    { selector: '[style*="display:none"]', format: 'skip' },
  ],
};

const getPlainText = field =>
  convert(field?.value ?? '', TEXT_OPTIONS)
    .replace(/\s+/g, ' ')
    .trim() || null;

/** Returns `{thumbnailUrl, credit}` for a Commons `imageinfo` entry, or null when the app may not show the image. */
export function parseImageInfo(imageInfo) {
  if (!imageInfo?.thumburl || !imageInfo.mime.startsWith('image/')) return null;
  const license = getPlainText(imageInfo.extmetadata?.LicenseShortName);
  const author = getPlainText(imageInfo.extmetadata?.Artist);
  const isAllowed = PUBLIC_DOMAIN_LICENSE.test(license) || (ATTRIBUTION_LICENSE.test(license) && author);
  if (!isAllowed) return null;
  return {
    thumbnailUrl: imageInfo.thumburl,
    credit: { author, license, sourceUrl: imageInfo.descriptionurl },
  };
}
