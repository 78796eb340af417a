import { DISTRACTOR_COUNT, listCandidates, selectDistractors } from './selectDistractors';
import { listCards, listNearbyCards, listSampleCards } from './studyItemRepository';
import { createTimeSlicer } from '../../../platform/time/createTimeSlicer';

function hasDistractors(target, candidates) {
  return selectDistractors(target, candidates).length === DISTRACTOR_COUNT;
}

/**
 * Removes the flashcards that `loadQuestion` flips even with `requiresCheck`. `items.isCheckable`
 * cannot tell them all, because distractors depend on the rest of the course.
 *
 * @template {{ id: string, type: string }} Entry
 * @param {import('../../../platform/database/openDatabase').Connection} connection
 * @param {Entry[]} entries
 * @returns {Promise<Entry[]>}
 */
export async function filterCheckableEntries(connection, entries) {
  const cardIds = entries.filter(({ type }) => type === 'flashcard').map(({ id }) => id);
  const samplesByCourseId = new Map();
  const yieldIfNeeded = createTimeSlicer();

  async function loadSample(courseId) {
    if (!samplesByCourseId.has(courseId)) {
      samplesByCourseId.set(courseId, listCandidates(await listSampleCards(connection, courseId)));
    }
    return samplesByCourseId.get(courseId);
  }

  /** The course's sample serves most cards, and saves reading their neighbors. */
  async function isCheckable(target) {
    return (
      target.answer.isTypable ||
      hasDistractors(target, await loadSample(target.card.courseId)) ||
      hasDistractors(target, listCandidates(await listNearbyCards(connection, target.card)))
    );
  }

  const checkableIds = new Set();
  for (const card of await listCards(connection, cardIds)) {
    const [target] = listCandidates([card]);
    if (target && (await isCheckable(target))) {
      checkableIds.add(card.id);
    }
    await yieldIfNeeded();
  }
  return entries.filter(({ id, type }) => type !== 'flashcard' || checkableIds.has(id));
}
