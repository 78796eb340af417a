const MAX_COURSE_TITLE_LENGTH = 200;
const MAX_HEADING_LENGTH = 300;
const MAX_PROMPT_LENGTH = 400;
const MAX_PROMPT_COUNT = 100;

/** @typedef {import('./createApiClient').Schemas['GenerateRequest']} GenerateRequest */

function truncateText(text, maxLength) {
  return [...text].slice(0, maxLength).join('');
}

/**
 * Fits the optional context to the contract, so that a long heading never fails its section.
 *
 * @param {GenerateRequest} request
 * @returns {GenerateRequest} With the last of `existingPrompts`, and no empty title or heading.
 */
export function truncateContext({ courseTitle, heading, existingPrompts, ...request }) {
  return {
    ...request,
    courseTitle: courseTitle ? truncateText(courseTitle, MAX_COURSE_TITLE_LENGTH) : undefined,
    heading: heading ? truncateText(heading, MAX_HEADING_LENGTH) : undefined,
    existingPrompts: existingPrompts
      ?.slice(-MAX_PROMPT_COUNT)
      .map((prompt) => truncateText(prompt, MAX_PROMPT_LENGTH)),
  };
}
