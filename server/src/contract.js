import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

/** The parsed openapi.yaml. */
export const CONTRACT = parse(readFileSync(new URL('../openapi.yaml', import.meta.url), 'utf8'));

const { GenerateRequest, GeneratedItem, OralResponse, OutlineEntry, PdfResponse } =
  CONTRACT.components.schemas;

/** The limits of openapi.yaml that code enforces. The request validator enforces the others. */
export const LIMITS = {
  ...CONTRACT['x-limits'],
  maxChunkLength: GenerateRequest.properties.text.maxLength,
  maxPromptLength: GeneratedItem.properties.prompt.maxLength,
  maxAnswerLength: GeneratedItem.properties.answer.maxLength,
  maxChoiceLength: GeneratedItem.properties.choices.items.maxLength,
  maxExplanationLength: GeneratedItem.properties.explanation.maxLength,
  maxOutlineEntryCount: PdfResponse.properties.outline.maxItems,
  maxOutlineTitleLength: OutlineEntry.properties.title.maxLength,
  maxTranscriptLength: OralResponse.properties.transcript.maxLength,
};
