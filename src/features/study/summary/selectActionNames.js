/**
 * A student who came from the gate needs minutes first, which fixing mistakes does not earn.
 *
 * @param {Record<'isFromGate' | 'hasReachedTarget' | 'canUnlock' | 'hasNextSession' | 'hasMistakes', boolean>} state
 * @returns {('unlock' | 'fix' | 'study' | 'done')[]} The main action first. One of them always
 *   leaves the screen.
 */
export function selectActionNames({
  isFromGate,
  hasReachedTarget,
  canUnlock,
  hasNextSession,
  hasMistakes,
}) {
  if (isFromGate && canUnlock && (hasReachedTarget || !hasNextSession)) {
    return ['unlock', hasMistakes ? 'fix' : 'study'];
  }
  if (isFromGate && hasNextSession) {
    return hasMistakes ? ['study', 'fix', 'done'] : ['study', 'done'];
  }
  const otherName = canUnlock && !hasNextSession ? 'unlock' : 'study';
  if (hasMistakes) {
    return ['fix', otherName, 'done'];
  }
  return hasNextSession ? ['study', 'done'] : ['done', otherName];
}
