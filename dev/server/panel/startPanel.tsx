import { readFile } from 'node:fs/promises';
import type { Context } from '@asara/backend/context';
import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Bus } from '../bus';
import type { PanelTool } from './tool';

const HTML = 'text/html; charset=utf-8';
const beside = (name: string) => readFile(new URL(name, import.meta.url), 'utf8');

/** Serves the dev panel on a port of its own, so the product's server has no dev route. */
export async function startPanel(
  address: { host: string; port: number },
  context: Context,
  bus: Bus,
  tools: PanelTool[],
) {
  async function sections() {
    const contents = await Promise.all(tools.map(async (tool) => tool.render(context)));
    return renderToStaticMarkup(
      <main>
        <h1>Asara dev panel</h1>
        {tools.map(({ title }, index) => (
          <section key={title} aria-label={title}>
            <h2>{title}</h2>
            {contents[index]}
          </section>
        ))}
      </main>,
    );
  }

  const http = Fastify({ forceCloseConnections: true });
  await http.register(cors, {
    origin: (origin, allow) => allow(null, URL.parse(origin ?? '')?.hostname === address.host),
  });
  await http.register(formbody);
  bus.addRoutes(http);
  for (const tool of tools) tool.addRoutes?.(http, context);

  http.get('/sections', async (_request, reply) => reply.type(HTML).send(await sections()));
  http.get('/', async (_request, reply) =>
    reply.type(HTML).send(
      `<!doctype html><html lang="en"><title>Asara dev panel</title>
      <meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
      <style>${await beside('panel.css')}</style>
      <script type="module">${await beside('redraw.js')}</script>${await sections()}`,
    ),
  );
  await http.listen(address);
  return () => http.close();
}
