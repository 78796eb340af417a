import { ItemContent } from './ItemContent';

/**
 * An item's quote. One from a Word, PowerPoint or Markdown file has TeX, but none has HTML.
 *
 * @param {{ item: import('../../../core/courses/itemRepository').Item }
 *   & import('./useContentStyle').ContentStyleOptions} props
 */
export function SourceQuote({ item: { sourceQuote, contentFormat, language }, ...styleOptions }) {
  return (
    <ItemContent
      text={sourceQuote}
      contentFormat={contentFormat === 'plain' ? 'plain' : 'tex'}
      language={language}
      {...styleOptions}
    />
  );
}
