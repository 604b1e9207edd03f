// Draws the 秋 seal into the app icons and launch images of ios/ and android/. The output is committed.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';

const VERMILION = '#B23A2B';
const PAPER = '#FFFDF8';
const FONT_PATH = 'node_modules/@expo-google-fonts/noto-serif-sc/700Bold/NotoSerifSC_700Bold.ttf';
const IOS_CATALOG = 'ios/Qianqiu/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Every shape is centred on the origin of a canvas 100 units wide.
const drawSquare = (size, radius, attributes) =>
  `<rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" rx="${radius}" ${attributes}/>`;
const drawGlyph = (fontSize, color) =>
  `<text y="${fontSize * 0.38}" font-size="${fontSize}" text-anchor="middle" fill="${color}">秋</text>`;
const drawFace = color =>
  drawSquare(78, 12, `fill="none" stroke="${color}" stroke-width="2"`) + drawGlyph(58, color);
const drawSeal = cornerRadius => drawSquare(100, cornerRadius, `fill="${VERMILION}"`) + drawFace(PAPER);
const scaleShape = (factor, shape) => `<g transform="scale(${factor})">${shape}</g>`;

async function writePng({ filePath, pixelSize, shape, isOpaque = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" font-family="Noto Serif SC">${shape}</svg>`;
  const options = {
    fitTo: { mode: 'width', value: pixelSize },
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false },
  };
  const image = sharp(new Resvg(svg, options).render().asPng());
  await mkdir(path.dirname(filePath), { recursive: true });
  await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(filePath);
}

const iosImages = [
  // The App Store refuses a default icon with an alpha channel.
  ...[
    { fileName: 'icon.png', shape: drawSeal(0), isOpaque: true },
    { fileName: 'icon-dark.png', shape: drawFace('#E8806B') },
    {
      fileName: 'icon-tinted.png',
      shape: drawSquare(100, 0, 'fill="black"') + drawFace('white'),
      isOpaque: true,
    },
  ].map(({ fileName, ...image }) => ({
    filePath: `${IOS_CATALOG}/AppIcon.appiconset/${fileName}`,
    pixelSize: 1024,
    ...image,
  })),
  ...[2, 3].map(scale => ({
    filePath: `${IOS_CATALOG}/LaunchSeal.imageset/seal@${scale}x.png`,
    pixelSize: 112 * scale,
    shape: drawSeal(20),
  })),
];

const androidImages = Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
  [
    { resourceType: 'mipmap', name: 'ic_launcher', size: 48, shape: scaleShape(0.88, drawSeal(20)) },
    // Launchers mask this layer to shapes as tight as a circle, which would cut the seal's border.
    { resourceType: 'mipmap', name: 'ic_launcher_foreground', size: 108, shape: drawGlyph(40, PAPER) },
    { resourceType: 'drawable', name: 'launch_seal', size: 288, shape: scaleShape(112 / 288, drawSeal(20)) },
  ].map(({ resourceType, name, size, shape }) => ({
    filePath: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
    pixelSize: size * scale,
    shape,
  })),
);

for (const image of [...iosImages, ...androidImages]) await writePng(image);
