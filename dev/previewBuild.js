const { once } = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');
const serveStatic = require('serve-static');
const { runExpo } = require('./expoCli');

const BUNDLE_SCRIPT_TAGS = /<script src="[^"]+"[^>]*><\/script>/g;

/** Writes a production build of the preview to `outputDirectory`. */
async function buildPreview(outputDirectory) {
  await runExpo([
    'export',
    '--platform',
    'web',
    '--output-dir',
    outputDirectory,
    __dirname,
  ]);
  // Expo names the hashed bundles in index.html. preview.html gets them in place of Metro's.
  const indexPath = path.join(outputDirectory, 'index.html');
  const previewPath = path.join(outputDirectory, 'preview.html');
  const indexHtml = await fs.readFile(indexPath, 'utf8');
  const previewHtml = await fs.readFile(previewPath, 'utf8');
  const scriptTags = indexHtml.match(BUNDLE_SCRIPT_TAGS).join('');
  await fs.writeFile(
    previewPath,
    previewHtml.replace(BUNDLE_SCRIPT_TAGS, scriptTags),
  );
}

/** Serves a build on a free loopback port. */
async function servePreview(directory) {
  const serveFile = serveStatic(directory, { immutable: true, maxAge: '1h' });
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

module.exports = { buildPreview, servePreview };
