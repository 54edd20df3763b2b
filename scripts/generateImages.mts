// Renders each SVG in assets/images/sources to a PNG of the same name and size.
import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {pathToFileURL} from 'node:url';

import {launchChromium} from 'dev/chromium';

const SOURCE_DIRECTORY = 'assets/images/sources';
const OUTPUT_DIRECTORY = 'assets/images';
const MAX_IMAGE_SIZE_PX = 1024;

const browser = await launchChromium();
const page = await browser.newPage({
  viewport: {width: MAX_IMAGE_SIZE_PX, height: MAX_IMAGE_SIZE_PX},
});
for (const fileName of readdirSync(SOURCE_DIRECTORY).filter(name => name.endsWith('.svg'))) {
  const path = join(OUTPUT_DIRECTORY, `${basename(fileName, '.svg')}.png`);
  await page.goto(pathToFileURL(join(SOURCE_DIRECTORY, fileName)).href);
  // Chromium writes no alpha channel for an opaque image, as the App Store requires of the icon.
  await page.locator('svg').screenshot({path, omitBackground: true});
  console.log(path);
}
await browser.close();
