import type { Language } from '@asara/contract/rules/language';
import type { ReactNode } from 'react';
import { Document } from './Document';
import { Mark } from './Mark';

interface SmallPageProps {
  language: Language;
  title: string;
  children: ReactNode;
}

/** A page with one thing to do, such as those that a mail's buttons open. */
export const SmallPage = ({ language, title, children }: SmallPageProps) => (
  <Document language={language} title={title}>
    <main className="small-page">
      <Mark size={96} />
      <h1>{title}</h1>
      {children}
    </main>
  </Document>
);
