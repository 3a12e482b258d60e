import type { Files } from '@/lib/device/files';

const contents = new Map<string, BlobPart>();
const links: string[] = [];

function follow(name: string, type: string, anchor: Partial<HTMLAnchorElement>) {
  const href = URL.createObjectURL(new Blob([contents.get(name) ?? ''], { type }));
  links.push(href);
  Object.assign(document.createElement('a'), { href, ...anchor }).click();
}

/** Opens a PDF in a new tab. Anything else, and sharing, is a download. */
export const files: Files = {
  has: (name) => contents.has(name),
  save: async (name, content) => void contents.set(name, content),
  open: async (name, type) =>
    follow(name, type, type === 'application/pdf' ? { target: '_blank' } : { download: name }),
  share: async (name, type) => follow(name, type, { download: name }),
  clear() {
    contents.clear();
    for (const link of links.splice(0)) URL.revokeObjectURL(link);
  },
};
