import { useStore } from 'zustand';

import { ActiveSession } from './components/ActiveSession';
import { QueueSelection } from './components/QueueSelection';
import { useSessionActions } from './hooks/useSessionActions';
import { useStudyFlow } from './hooks/useStudyFlow';
import { SessionSummary } from './summary/SessionSummary';

function SessionContent({ flow }) {
  const session = useStore(flow.sessionStore);
  const actions = useSessionActions(flow);
  if (session.step) {
    return <ActiveSession key={session.id} flow={flow} session={session} actions={actions} />;
  }
  if (session.totals.attemptCount > 0) {
    return <SessionSummary flow={flow} session={session} actions={actions} />;
  }
  return <QueueSelection flow={flow} />;
}

/**
 * Selects a queue, runs it one item at a time, and summarizes it.
 *
 * @param {{ route: { params?: import('./hooks/useStudyFlow').StudyRouteParams } }} props
 */
export function StudyScreen({ route }) {
  const flow = useStudyFlow(route.params ?? {});
  return flow.sessionStore ? <SessionContent flow={flow} /> : <QueueSelection flow={flow} />;
}
