import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from './SwitchRow';
import { joinDetails } from '../../../platform/i18n/joinDetails';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { GAP, SPACING } from '../../../shared/theme/dimensions';
import { getColumnLabel } from '../getColumnLabel';

const SAMPLE_CARD_COUNT = 3;
/** A shorter side is shown whole, because its line breaks show whether the layout is right. */
const MAX_WHOLE_SIDE_LENGTH = 200;
const EXCERPT_LINE_COUNT = 3;

function CardSide({ text, ...contentProps }) {
  const numberOfLines = text.length > MAX_WHOLE_SIDE_LENGTH ? EXCERPT_LINE_COUNT : undefined;
  return <ItemContent text={text} numberOfLines={numberOfLines} {...contentProps} />;
}

/**
 * The first cards of a text deck, below the switch that decides whether its first row is one.
 *
 * @param {{ reader: import('../hooks/useDeckReader').DeckReader, language: string }} props
 */
export function FirstCardList({ reader: { deck, options, changeOptions }, language }) {
  const { t } = useTranslation();
  const { layout, subdecks } = deck;
  const cards = subdecks
    .slice(0, SAMPLE_CARD_COUNT)
    .flatMap((subdeck) => subdeck.cards.slice(0, SAMPLE_CARD_COUNT))
    .slice(0, SAMPLE_CARD_COUNT);
  const labels = [layout.frontColumn, layout.backColumn].map((column) =>
    getColumnLabel(layout, column),
  );

  return (
    <ListGroup>
      <SwitchRow
        title={t('decks.options.hasHeaderRow')}
        subtitle={layout.hasHeaderRow ? joinDetails(labels) : undefined}
        value={options.hasHeaderRow ?? layout.hasHeaderRow}
        onChange={(hasHeaderRow) => changeOptions({ hasHeaderRow })}
      />
      {cards.map(({ cardKey, front, back, contentFormat }) => (
        <View key={cardKey} style={styles.card}>
          <CardSide
            text={front}
            contentFormat={contentFormat}
            language={language}
            variant="bodyStrong"
          />
          <CardSide
            text={back}
            contentFormat={contentFormat}
            language={language}
            color="onSurfaceVariant"
          />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.hairline, paddingVertical: GAP },
});
