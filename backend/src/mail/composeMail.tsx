import { palettes } from '@asara/contract/palette';
import type { Language } from '@asara/contract/rules/language';
import type { CSSProperties } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Mail } from './mailer';

interface Link {
  label: string;
  url: string;
}

export interface MailContent {
  language: Language;
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Set large, such as a sign-in code. */
  figure?: string;
  /** The first is the main one. */
  buttons?: Link[];
  footnote?: string;
  footLink?: Link;
}

const MailHtml = ({
  language,
  subject,
  heading,
  paragraphs,
  figure,
  buttons = [],
  footnote,
  footLink,
}: MailContent) => (
  <html lang={language}>
    <head>
      <meta charSet="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>{subject}</title>
    </head>
    <body style={styles.page}>
      <div role="main" style={styles.column}>
        <p style={styles.brand}>
          Asara <span style={styles.tenth}>●</span>
        </p>
        <div style={styles.card}>
          <h1 style={styles.heading}>{heading}</h1>
          {paragraphs.map((paragraph, index) => (
            <p key={index} style={styles.paragraph}>
              {paragraph}
            </p>
          ))}
          {figure && <p style={styles.figure}>{figure}</p>}
          {buttons.map(({ label, url }, index) => (
            <a
              key={url}
              href={url}
              style={{ ...styles.button, ...(index === 0 && styles.mainButton) }}
            >
              {label}
            </a>
          ))}
        </div>
        <p style={styles.footnote}>
          {footnote}{' '}
          {footLink && (
            <a href={footLink.url} style={styles.footLink}>
              {footLink.label}
            </a>
          )}
        </p>
      </div>
    </body>
  </html>
);

/** Every mail has the same look, and a plain-text part that says the same. */
export function composeMail(to: string, letter: MailContent): Mail {
  const { subject, heading, paragraphs, figure, buttons = [], footnote, footLink } = letter;
  const spelledOut = (link?: Link) => link && `${link.label}\n${link.url}`;
  const blocks = [
    heading,
    ...paragraphs,
    figure,
    ...buttons.map(spelledOut),
    footnote,
    spelledOut(footLink),
  ];
  return {
    to,
    subject,
    text: blocks.filter(Boolean).join('\n\n'),
    html: `<!doctype html>${renderToStaticMarkup(<MailHtml {...letter} />)}`,
  };
}

const colors = palettes.light;
const styles = {
  page: {
    margin: 0,
    padding: '32px 16px',
    background: colors.page,
    color: colors.text,
    font: '17px/1.5 -apple-system, Segoe UI, Roboto, Arial, sans-serif',
  },
  column: { maxWidth: 480, margin: '0 auto' },
  brand: { margin: '0 0 16px', textAlign: 'center', fontSize: 26, color: colors.blue },
  tenth: { color: colors.brass, fontSize: 18 },
  card: {
    padding: 28,
    borderRadius: 16,
    background: colors.card,
    border: `1px solid ${colors.line}`,
  },
  heading: { margin: '0 0 12px', fontSize: 24, lineHeight: 1.25, fontWeight: 600 },
  paragraph: { margin: '0 0 16px', whiteSpace: 'pre-line' },
  figure: {
    margin: '0 0 16px',
    padding: 16,
    borderRadius: 12,
    background: colors.brassWash,
    textAlign: 'center',
    fontSize: 36,
    fontWeight: 600,
    letterSpacing: 6,
  },
  button: {
    display: 'block',
    marginTop: 10,
    padding: 14,
    borderRadius: 14,
    background: colors.blueWash,
    color: colors.blue,
    textAlign: 'center',
    fontWeight: 600,
    textDecoration: 'none',
  },
  mainButton: { background: colors.blue, color: colors.onBlue },
  footnote: { margin: '16px 8px 0', textAlign: 'center', fontSize: 14, color: colors.quiet },
  footLink: { color: colors.blue },
} satisfies Record<string, CSSProperties>;
