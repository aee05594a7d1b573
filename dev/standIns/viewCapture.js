import {fontsStandIn} from './fonts';

const PIXEL_RATIO = 2;

/** An SVG image cannot load resources, so it needs the page's styles and fonts inline. */
async function collectStyles() {
  const rules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .map(rule => rule.cssText);
  for (const {family, status} of document.fonts) {
    if (status === 'loaded') {
      const base64 = (await fontsStandIn.readFont(family)).toString('base64');
      rules.push(
        `@font-face {font-family: ${family}; src: url(data:font/ttf;base64,${base64})}`,
      );
    }
  }
  return rules.join('\n');
}

async function drawElement(element) {
  const {offsetWidth: width, offsetHeight: height} = element;
  const style = document.createElement('style');
  style.textContent = await collectStyles();
  const clone = element.cloneNode(true);
  Object.assign(clone.style, {width: `${width}px`, margin: 0});
  clone.append(style);

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <foreignObject width="100%" height="100%">
        ${new XMLSerializer().serializeToString(clone)}
      </foreignObject>
    </svg>`,
  )}`;
  await image.decode();
  const canvas = new OffscreenCanvas(width * PIXEL_RATIO, height * PIXEL_RATIO);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/png'});
}

export function createViewCaptureStandIn(files) {
  return {
    async captureView(ref) {
      const blob = await drawElement(ref.current);
      const path = `${files.cacheDirectory}/${crypto.randomUUID()}.png`;
      await files.writeFile(path, await blob.arrayBuffer());
      return path;
    },
  };
}
