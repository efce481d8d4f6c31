const {createReadStream} = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const defaults = require('../metro.config');

const port = Number(process.env.PORT || 8081);

const canvasKit = file => require.resolve(`canvaskit-wasm/bin/full/${file}`);
const page = file => path.join(__dirname, 'page', file);

const STATIC_FILES = new Map([
  ['/app', [page('app.html'), 'text/html']],
  ['/app.css', [page('app.css'), 'text/css']],
  ['/canvaskit.js', [canvasKit('canvaskit.js'), 'text/javascript']],
  ['/canvaskit.wasm', [canvasKit('canvaskit.wasm'), 'application/wasm']],
]);

function enhanceMiddleware(metro) {
  console.log(`Glitch Camera is at http://localhost:${port}/app\n`);
  return (request, response, next) => {
    const found = STATIC_FILES.get(request.url.split('?')[0]);
    if (!found) {
      return metro(request, response, next);
    }
    const [file, type] = found;
    response.setHeader('Content-Type', type);
    return createReadStream(file).pipe(response);
  };
}

function resolveRequest(context, name, platform) {
  if (platform !== 'web') {
    return defaults.resolver.resolveRequest(context, name, platform);
  }
  return defaults.resolver.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
    },
    // The browser's renderer keeps its asset registry in another folder.
    name.replace('Libraries/Image/AssetRegistry', 'dist/modules/AssetRegistry'),
    platform,
  );
}

module.exports = mergeConfig(defaults, {
  resolver: {resolveRequest},
  server: {port, enhanceMiddleware},
});
