import { StyleSheet } from 'react-native';

import { ItemHeadline } from './ItemHeadline';
import { ItemPills } from './ItemPills';
import { SurfaceCard } from '../../../shared/components/layout/SurfaceCard';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

/** @param {{ step: import('../../../core/study/session/createSessionStore').SessionStep }} props */
export function PromptCard({ step }) {
  useAnnouncement(step.item.prompt);
  return (
    <SurfaceCard style={styles.card}>
      <ItemPills step={step} />
      <ItemHeadline role="heading" text={step.item.prompt} language={step.item.language} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
});
