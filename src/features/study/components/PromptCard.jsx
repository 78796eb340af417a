import { StyleSheet, View } from 'react-native';

import { ItemHeader } from './ItemHeader';
import { SpeakButton } from './SpeakButton';
import { ItemContent } from '../../../shared/components/content/ItemContent';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { SPACING } from '../../../shared/theme/dimensions';

/** @param {Pick<import('./ActiveSession').StepProps, 'step'> & { style?: object }} props */
export function PromptCard({ step, style }) {
  const { prompt, contentFormat, language } = step.item;
  return (
    <SurfaceCard style={[styles.card, style]}>
      <ItemHeader step={step} />
      <View style={styles.row}>
        <ItemContent
          role="heading"
          sizing={step.item.type === 'flashcard' ? 'card' : 'question'}
          isCentered={false}
          text={prompt}
          contentFormat={contentFormat}
          language={language}
          style={styles.prompt}
        />
        <SpeakButton item={step.item} side="prompt" />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.large },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  prompt: { flex: 1 },
});
