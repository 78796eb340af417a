import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCardAnswer, hasGap } from '../../../core/study/questions/getCardAnswer';
import { getAnswerKey } from '../../../core/study/session/sessionState';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { Icon } from '../../../shared/components/labels/Icon';
import { SectionHeading } from '../../../shared/components/labels/SectionHeading';
import { ListGroup } from '../../../shared/components/layout/ListGroup';
import { GAP, SPACING } from '../../../shared/theme/dimensions';

function MistakeRow({ mistake: { item, isFixed } }) {
  const { prompt, contentFormat, language } = item;
  const answer = (hasGap(item) && getCardAnswer(item)) || {
    text: getAnswerKey(item),
    contentFormat,
  };
  return (
    <View accessible style={styles.row}>
      <Icon
        name={isFixed ? 'checkmark-done' : 'close-circle'}
        color={isFixed ? 'success' : 'error'}
      />
      <View style={styles.textColumn}>
        <ItemContent
          variant="bodyStrong"
          numberOfLines={2}
          text={prompt}
          contentFormat={contentFormat}
          language={language}
        />
        <ItemContent
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={2}
          text={answer.text}
          contentFormat={answer.contentFormat}
          language={language}
        />
      </View>
    </View>
  );
}

/** @param {Pick<import('../../../core/study/session/sessionState').SessionData, 'mistakes'>} props */
export function MistakeList({ mistakes }) {
  const { t } = useTranslation();
  const titleKey = mistakes.every(({ isFixed }) => isFixed)
    ? 'study.mistakes.allFixed'
    : 'study.mistakes.title';
  return (
    <>
      <SectionHeading title={t(titleKey, { count: mistakes.length })} />
      <ListGroup>
        {mistakes.map((mistake) => (
          <MistakeRow key={mistake.item.id} mistake={mistake} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: SPACING.small },
  textColumn: { flex: 1 },
});
