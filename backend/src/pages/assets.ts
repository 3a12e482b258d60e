import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Routes } from '../http/feature';
import { baseStylesheet } from './baseStylesheet';

const soraFile = (weight: string) =>
  readFileSync(
    createRequire(import.meta.url).resolve(`@expo-google-fonts/sora/${weight}/Sora_${weight}.ttf`),
  );

export function addAsset(routes: Routes, url: string, type: string, content: string | Buffer) {
  routes.get(url, { schema: { hide: true } }, (_request, reply) =>
    reply.type(type).header('cache-control', 'public, max-age=3600').send(content),
  );
}

export function addPageAssets(routes: Routes) {
  addAsset(routes, '/assets/base.css', 'text/css; charset=utf-8', baseStylesheet);
  addAsset(routes, '/assets/sora-light.ttf', 'font/ttf', soraFile('300Light'));
  addAsset(routes, '/assets/sora-medium.ttf', 'font/ttf', soraFile('500Medium'));
}
