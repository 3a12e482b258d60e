import type { ReactNode } from 'react';
import { Document } from '../../pages/Document';
import { usePageSettings } from '../frame/pageSettings';

export const STYLESHEET_PATH = '/assets/manage.css';
export const SCRIPT_PATH = '/assets/manage.js';

const head = (
  <>
    <link rel="stylesheet" href={STYLESHEET_PATH} />
    <script type="module" src={SCRIPT_PATH} />
  </>
);

export const Shell = ({ title, children }: { title: string; children: ReactNode }) => {
  const { language, theme } = usePageSettings();
  return (
    <Document language={language} theme={theme} title={title} head={head}>
      {children}
    </Document>
  );
};
