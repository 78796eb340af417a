import { hasFullCoverage, selectNewItems } from './coverage';
import { ContentError, isContentError } from './failures';
import { MAX_ITEMS_PER_REQUEST, planItemRequest } from './planItemRequest';

const MAX_REQUESTS_PER_CHUNK = 3;

function createRequest({ course, chunk, keptItems, rejectedItems }, newItems) {
  const ownRejectedItems = rejectedItems.filter((item) => item.chunkId === chunk.id);
  const prompts = [...ownRejectedItems, ...keptItems, ...newItems].map((item) => item.prompt);
  const headings = new Set([chunk.chapterTitle, chunk.heading].filter(Boolean));
  return {
    courseId: course.id,
    chunkId: chunk.id,
    language: course.language,
    text: chunk.text,
    courseTitle: course.title,
    heading: [...headings].join(' > ') || undefined,
    existingPrompts: [...new Set(prompts)],
    allowTex: true,
  };
}

function hasEnoughItems({ chunk, keptItems }, newItems) {
  return (
    newItems.length > 0 &&
    (chunk.pendingUpdate === 'add' || hasFullCoverage([...keptItems, ...newItems]))
  );
}

/**
 * Asks for a chunk's items up to three times, and once more for every seven that it replaces.
 *
 * @param {import('./runSourceJob').Job} job
 * @param {import('./generationStage').ChunkContext} context
 * @returns {Promise<import('./coverage').GeneratedItem[]>} Empty if the model finds nothing, or
 *   nothing more, to learn.
 * @throws {ContentError} If the chunk stays under its minimum.
 */
export async function requestChunkItems(job, context) {
  const knownItems = [...context.keptItems, ...context.rejectedItems];
  const maxRequestCount =
    MAX_REQUESTS_PER_CHUNK + Math.floor(context.replacedCount / MAX_ITEMS_PER_REQUEST);
  let newItems = [];
  try {
    for (let requestIndex = 0; requestIndex < maxRequestCount; requestIndex++) {
      const plan = planItemRequest(context, newItems);
      if (!plan) {
        break;
      }
      const request = { ...createRequest(context, newItems), ...plan };
      const { items, isNothingToLearn } = await job.sendRequest('generateItems', request);
      if (isNothingToLearn && plan.allowNothingToLearn) {
        return newItems;
      }
      newItems = selectNewItems([...newItems, ...items], knownItems);
    }
  } catch (error) {
    // One slide that the model cannot ask about does not cost the others their items.
    if (!isContentError(error) || !hasEnoughItems(context, newItems)) {
      throw error;
    }
  }
  if (context.chunk.pendingUpdate !== 'add' && !hasEnoughItems(context, newItems)) {
    throw new ContentError('too_few_items');
  }
  return newItems;
}
