import { useText } from '../frame/pageSettings';
import { frameText } from '../frame/text';
import { LinkButton } from './buttons';

interface PagerProps {
  page: number;
  hasMore: boolean;
  hrefOf(page: number): string;
}

export const Pager = ({ page, hasMore, hrefOf }: PagerProps) => {
  const text = useText(frameText);
  if (page === 1 && !hasMore) return null;
  return (
    <nav className="pager" aria-label={text.pages}>
      <span>
        {page > 1 && <LinkButton look="soft" href={hrefOf(page - 1)} label={text.previous} />}
      </span>
      <span className="quiet">{text.page(page)}</span>
      <span>{hasMore && <LinkButton look="soft" href={hrefOf(page + 1)} label={text.next} />}</span>
    </nav>
  );
};
