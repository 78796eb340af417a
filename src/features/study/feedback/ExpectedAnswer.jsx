import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { preventLigatures } from '../../../core/content/preventLigatures';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { StyledText } from '../../../shared/components/labels/StyledText';
import { useTextStyle } from '../../../shared/hooks/useTextStyle';
import { GAP } from '../../../shared/theme/dimensions';
import { useStyleSheet } from '../../../shared/theme/useStyleSheet';
import { SpeakButton } from '../components/SpeakButton';

function AnswerDifference({ difference, language }) {
  const styles = useStyleSheet(defineStyles);
  const textStyle = useTextStyle('heading', language, difference.map(({ text }) => text).join(''));
  return (
    <StyledText variant="heading" language={language} style={textStyle}>
      {difference.map(({ text, isMarked }, index) => (
        <Text key={index} style={isMarked && styles.mark}>
          {preventLigatures(text)}
        </Text>
      ))}
    </StyledText>
  );
}

/**
 * The right answer of a checked question.
 *
 * @param {Pick<import('../components/ActiveSession').StepProps, 'step'>} props
 */
export function ExpectedAnswer({ step: { item, question, result } }) {
  const { t } = useTranslation();
  const styles = useStyleSheet(defineStyles);
  const choice = question.choices?.[question.correctIndex];
  return (
    <View style={styles.row}>
      <View style={styles.answer}>
        {!result.isCorrect && (
          <StyledText variant="overline" color="success">
            {t('study.feedback.correctAnswer')}
          </StyledText>
        )}
        {choice ? (
          <ItemContent
            variant="bodyStrong"
            text={choice.text}
            contentFormat={choice.contentFormat}
            language={item.language}
          />
        ) : (
          <AnswerDifference difference={result.check.difference} language={item.language} />
        )}
      </View>
      <SpeakButton item={item} side="answer" />
    </View>
  );
}

const defineStyles = (palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  answer: { flex: 1 },
  mark: {
    color: palette.warning,
    backgroundColor: palette.warningContainer,
    textDecorationLine: 'underline',
  },
});
