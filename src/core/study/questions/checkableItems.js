import { DISTRACTOR_COUNT, listCandidates, selectDistractors } from './selectDistractors';
import { listCheckableCards, listSampleCards } from './studyItemRepository';

/**
 * Keeps the entries whose answer `loadQuestion` is certain to check with `requiresCheck`: quizzes,
 * orals, and the flashcards that can be typed or have distractors among their course's first cards.
 *
 * @template {{ id: string, type: string }} Entry
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {Entry[]} entries
 * @returns {Promise<Entry[]>}
 */
export async function filterCheckableEntries(connection, entries) {
  const cardIds = entries.filter(({ type }) => type === 'flashcard').map(({ id }) => id);
  const candidatesByCourseId = new Map();

  async function hasDistractors(target) {
    const { courseId } = target.card;
    if (!candidatesByCourseId.has(courseId)) {
      candidatesByCourseId.set(
        courseId,
        listCandidates(await listSampleCards(connection, courseId)),
      );
    }
    const distractors = selectDistractors(target, candidatesByCourseId.get(courseId), () => 0);
    return distractors.length === DISTRACTOR_COUNT;
  }

  const checkableIds = new Set();
  for (const target of listCandidates(await listCheckableCards(connection, cardIds))) {
    if (target.answer.isTypable || (await hasDistractors(target))) {
      checkableIds.add(target.card.id);
    }
  }
  return entries.filter(({ id, type }) => type !== 'flashcard' || checkableIds.has(id));
}
