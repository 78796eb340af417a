import { useStore } from 'zustand';

import { ActiveSession } from './components/ActiveSession';
import { QueueSelection } from './components/QueueSelection';
import { SessionSummary } from './components/SessionSummary';
import { useStudyFlow } from './hooks/useStudyFlow';

function SessionContent({ flow }) {
  const session = useStore(flow.sessionStore);
  if (session.step) {
    return <ActiveSession key={session.id} flow={flow} session={session} />;
  }
  return session.totals.attemptCount > 0 && <SessionSummary flow={flow} session={session} />;
}

/**
 * Selects a queue, runs it one item at a time, and summarizes it.
 *
 * @param {{ route: { params?: { courseId?: string, isFromGate?: boolean } } }} props
 */
export function StudyScreen({ route }) {
  const flow = useStudyFlow(route.params ?? {});
  return flow.sessionStore ? <SessionContent flow={flow} /> : <QueueSelection flow={flow} />;
}
