import type { Language } from '@asara/contract/rules/language';
import type { Theme } from '@asara/contract/schemas/communities';
import type { FastifyReply } from 'fastify';
import type { ReactElement, ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

interface DocumentProps {
  language: Language;
  title: string;
  /** Without it, the page follows the browser. */
  theme?: Theme | null;
  head?: ReactNode;
  children: ReactNode;
}

export const Document = ({ language, title, theme, head, children }: DocumentProps) => (
  <html lang={language} data-theme={theme}>
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex" />
      <title>{`${title} · Asara`}</title>
      <link rel="icon" href="data:," />
      <link rel="stylesheet" href="/assets/base.css" />
      {head}
    </head>
    <body>{children}</body>
  </html>
);

export function sendPage(reply: FastifyReply, page: ReactElement) {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(`<!doctype html>${renderToStaticMarkup(page)}`);
}
