// Prints, as JSON, the cards that the app reads from a deck with its default options.
import { stat } from 'node:fs/promises';
import path from 'node:path';

import { createNodeDeckServices } from './createNodeDeckServices';
import { getVisibleText } from '../src/core/content/getVisibleText';
import { readDeck } from '../src/core/decks/readDeck';

function describeCard({ front, back, contentFormat, schedule, isSuspended = false }) {
  return {
    front: getVisibleText(front, contentFormat),
    back: getVisibleText(back, contentFormat),
    dueDate: schedule?.dueDate ?? null,
    isSuspended,
  };
}

async function inspectDeck(filePath) {
  if (!filePath) {
    throw new Error('Usage: npm run --silent inspect:deck -- <file>');
  }
  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const uri = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const document = { uri, name: path.basename(uri), byteCount: (await stat(uri)).size };
  const { subdecks, skippedCount, ankiPackage } = await readDeck(createNodeDeckServices(), {
    document,
  });
  await ankiPackage?.close();
  const cards = subdecks.flatMap((subdeck) => subdeck.cards).map(describeCard);
  console.log(JSON.stringify({ cards, skippedCount }, null, 2));
}

inspectDeck(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
