import { StyleSheet } from 'react-native';

import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { ScreenLayout } from '../../../shared/components/ScreenLayout';
import { SlideInView } from '../../../shared/components/SlideInView';
import { GUTTER } from '../../../shared/theme/dimensions';

/**
 * The frame of each state of the gate: a close button, centered content and a footer.
 *
 * @param {{ footer?: import('react').ReactNode, children: import('react').ReactNode }} props
 */
export function GateLayout({ footer, children }) {
  return (
    <ScreenLayout header={<ScreenHeader navigationButton="close" />} footer={footer}>
      <SlideInView distance={0} style={styles.content}>
        {children}
      </SlideInView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GUTTER },
});
