import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { runExpo } from '../../../dev/server/expo.js';

/** Playwright's global setup: exports the dev entry's web build once for all tests. */
export default async function exportWebBuild() {
  const folder = await mkdtemp(path.join(tmpdir(), 'plekje-web-'));
  const expo = runExpo(['export', '--platform', 'web', '--output-dir', folder], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [code] = await once(expo, 'close');
  if (code !== 0) throw new Error('The web build failed. Expo says why above.');

  // Workers inherit the environment.
  process.env.WEB_BUILD = folder;
  return () => rm(folder, { recursive: true });
}

/** Serves that build as Expo's dev server would: any page address gives the app. */
export function serveWebBuild() {
  const root = process.env.WEB_BUILD;
  return express
    .Router()
    .use(express.static(root), (request, response) => response.sendFile('index.html', { root }));
}
