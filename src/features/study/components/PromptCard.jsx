import { StyleSheet } from 'react-native';

import { SurfaceCard } from '../../../shared/components/SurfaceCard';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { ItemHeadline } from './ItemHeadline';
import { ItemPills } from './ItemPills';

/** @param {{ step: import('../createSessionStore').SessionStep }} props */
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
