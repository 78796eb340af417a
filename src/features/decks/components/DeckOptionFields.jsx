import { useTranslation } from 'react-i18next';

import { COLUMN_OPTION_NAMES, ColumnPickerRow } from './ColumnPickerRow';
import { SeparatorField } from './SeparatorField';
import { SwitchRow } from './SwitchRow';
import { SectionHeading } from '../../../shared/components/labels/SectionHeading';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { ListRow } from '../../../shared/components/layout/ListRow';
import { MenuModal } from '../../../shared/components/overlays/MenuModal';
import { useOverlays } from '../../../shared/hooks/useOverlays';

const EXTRA_LINE_TARGETS = ['previous', 'next', 'none'];
const EXTRA_LINE_REASONS = ['previousCardJoined', 'nextCardJoined', 'noDelimiter'];

function ExtraLineRow({ value, onChange }) {
  const { t } = useTranslation();
  const { showModal } = useOverlays();
  const title = t('decks.options.extraLine.title');
  const getLabel = (target) => t(`decks.options.extraLine.${target}`);

  async function pickTarget() {
    const options = EXTRA_LINE_TARGETS.map((target) => ({
      value: target,
      title: getLabel(target),
    }));
    const extraLineTarget = await showModal(MenuModal, { title, options, selectedValue: value });
    if (extraLineTarget) {
      onChange({ extraLineTarget });
    }
  }

  return <ListRow title={title} subtitle={getLabel(value)} onPress={pickTarget} />;
}

/**
 * The options of a text deck. They show the values in effect, whether chosen or detected. An option
 * that cannot apply to the deck is not shown.
 *
 * @param {{ reader: import('../hooks/useDeckReader').DeckReader }} props
 */
export function DeckOptionFields({ reader: { deck, options, changeOptions } }) {
  const { t } = useTranslation();
  const layout = { ...deck.layout, ...options };
  const { ankiHeaders, columnCount, extraColumn } = layout;
  const hasExtraLines = [...deck.skipped, ...deck.warnings].some(({ reason }) =>
    EXTRA_LINE_REASONS.includes(reason),
  );
  const isOneCardPerLine =
    layout.cardSeparator === '\n' &&
    deck.cardCount > 1 &&
    deck.skippedCount + deck.warnings.length === 0;
  const mayHaveCardSeparator = !ankiHeaders && (!isOneCardPerLine || 'cardSeparator' in options);
  const mayHaveHtml = deck.hasHtmlSyntax || 'isHtml' in options;
  const unusedColumnCount =
    columnCount - (extraColumn ? 3 : 2) - (ankiHeaders?.metadataColumns.length ?? 0);

  return (
    <>
      <SectionHeading title={t('decks.options.heading')} />
      <ListGroup>
        <SeparatorField optionName="delimiter" value={layout.delimiter} onChange={changeOptions} />
        {mayHaveCardSeparator && (
          <SeparatorField
            optionName="cardSeparator"
            value={layout.cardSeparator}
            onChange={changeOptions}
          />
        )}
        {hasExtraLines && <ExtraLineRow value={layout.extraLineTarget} onChange={changeOptions} />}
        {COLUMN_OPTION_NAMES.slice(0, columnCount).map((optionName) => (
          <ColumnPickerRow
            key={optionName}
            layout={layout}
            optionName={optionName}
            onChange={changeOptions}
          />
        ))}
        {mayHaveHtml && (
          <SwitchRow
            title={t('decks.options.isHtml')}
            subtitle={t('decks.options.isHtmlHint')}
            value={layout.isHtml}
            onChange={(isHtml) => changeOptions({ isHtml })}
          />
        )}
      </ListGroup>
      {unusedColumnCount > 0 && (
        <StyledText variant="caption" color="onSurfaceVariant">
          {t('decks.options.unusedColumns', { count: unusedColumnCount })}
        </StyledText>
      )}
    </>
  );
}
