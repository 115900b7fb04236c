// Builds the preview once in production mode and serves it, which loads faster than Metro's development bundle.
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { loadConfig, runBuild } from 'metro';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { PREVIEW_URL } from './environment';

const BUNDLE_PATH = '/dev/index.bundle';
const CONTENT_TYPES: Record<string, string> = {
  '.bundle': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.html': 'text/html',
  '.jpg': 'image/jpeg',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

async function buildBundle(): Promise<string> {
  const config = await loadConfig({
    config: path.join(ROOT_DIRECTORY, 'dev/metro.config.js'),
  });
  const { code } = await runBuild(config, {
    entry: 'dev/index.tsx',
    platform: 'web',
    dev: false,
    minify: false,
  });
  return code;
}

async function servePreview(): Promise<void> {
  const bundle = Buffer.from(await buildBundle());
  const { hostname, port } = new URL(PREVIEW_URL);

  createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', PREVIEW_URL);
    const filePath = pathname.replace(/\/$/, '/index.html');
    const contentType = CONTENT_TYPES[path.extname(filePath)];
    const content =
      filePath === BUNDLE_PATH
        ? bundle
        : await readFile(path.join(ROOT_DIRECTORY, filePath)).catch(() => null);
    if (contentType && content) {
      response.writeHead(200, { 'Content-Type': contentType }).end(content);
    } else {
      response.writeHead(404).end();
    }
  }).listen(Number(port), hostname);
}

void servePreview();
