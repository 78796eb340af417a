import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import PQueue from 'p-queue';
import { z } from 'zod';
import { createModelClients } from '../src/clients/createModelClients.js';
import { parseConfig, readEnvironment } from '../src/config.js';
import { StartupError } from '../src/errors.js';
import { runEntryPoint } from '../src/lifecycle.js';
import { evaluateChunk } from './evaluation/evaluateChunk.js';
import { readChunks } from './evaluation/readChunks.js';
import { summarizeResults } from './evaluation/summarizeResults.js';

const USAGE = 'npm run evaluate:model -- <directory> [--max-chunks <count>] [--output <file>]';
const EXCERPT_LENGTH = 80;

// npm runs scripts in server/, and keeps the caller's directory in INIT_CWD.
const pathSchema = z.string().transform((path) => resolve(process.env.INIT_CWD ?? '', path));

function parseArguments() {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { 'max-chunks': { type: 'string', default: '5' }, output: { type: 'string' } },
    });
    return {
      directory: pathSchema.parse(positionals[0]),
      maxChunksPerFile: z.coerce.number().int().positive().parse(values['max-chunks']),
      outputPath: pathSchema.optional().parse(values.output),
    };
  } catch {
    throw new StartupError(`expected ${USAGE}`);
  }
}

function printReport(results) {
  const getRowName = ({ chunk }) => `${chunk.fileName} (${chunk.language})`;
  const rows = [...new Set(results.map(getRowName))].map((rowName) => [
    rowName,
    summarizeResults(results.filter((result) => getRowName(result) === rowName)),
  ]);
  console.table({ ...Object.fromEntries(rows), all: summarizeResults(results) });
  for (const { chunk } of results.filter((result) => result.isNothingToLearn)) {
    const excerpt = chunk.text.replace(/\s+/g, ' ').slice(0, EXCERPT_LENGTH);
    console.log(`Left out of ${chunk.fileName}: ${excerpt}…`);
  }
}

await runEntryPoint(async () => {
  const { directory, maxChunksPerFile, outputPath } = parseArguments();
  const config = parseConfig(readEnvironment(), ['LLM_BASE_URL', 'LLM_MODEL']);
  const { languageModel } = createModelClients(config);
  const chunks = await readChunks(directory, maxChunksPerFile);
  console.log(
    `Sending ${chunks.length} chunks to ${config.LLM_MODEL}, ${config.LLM_CONCURRENCY} at a time.`,
    `Each has ${config.RESPONSE_TIMEOUT_MS / 1000} s of the app's 60 s timeout.`,
  );

  const results = await new PQueue({ concurrency: config.LLM_CONCURRENCY }).addAll(
    chunks.map((chunk) => async () => {
      const result = await evaluateChunk(chunk, languageModel, config.RESPONSE_TIMEOUT_MS);
      console.log(`${chunk.fileName}: ${result.failure ?? `${result.items.length} items`}`);
      return result;
    }),
  );

  printReport(results);
  if (outputPath) {
    await writeFile(outputPath, JSON.stringify(results, null, 2));
  }
  process.exitCode = results.some((result) => result.failure) ? 1 : 0;
});
