import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ParticleBurst } from '../../../../shared/components/illustrations/ParticleBurst';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useRuntime } from '../../../../shared/hooks/useRuntime';

const RING_SIZE = 120;

function Celebration() {
  const { t } = useTranslation();
  const { haptics } = useRuntime();
  useAnnouncement(t('courseList.importFinished'));
  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);
  return <ParticleBurst ringSize={RING_SIZE} />;
}

/**
 * Confetti over its parent and a haptic, each time that `status` changes to `ready` from
 * `processing`.
 *
 * @param {Pick<import('../../../../core/courses/courseRepository').Course, 'status' | 'sourceCount'>} props
 *   Removing the running source also changes `status`, but lowers `sourceCount`.
 */
export function ImportCelebration({ status, sourceCount }) {
  const [previous, setPrevious] = useState({ status, sourceCount, hasFinished: false });
  if (status !== previous.status || sourceCount !== previous.sourceCount) {
    const hasFinished =
      previous.status === 'processing' && status === 'ready' && sourceCount >= previous.sourceCount;
    setPrevious({ status, sourceCount, hasFinished });
  }
  return previous.hasFinished ? <Celebration /> : null;
}
