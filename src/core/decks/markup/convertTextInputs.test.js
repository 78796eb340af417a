import { readText } from '../../../../test/deckHelpers';

function readNoteWithBothSides(html) {
  return readText(`#html:true\n${html}\t${html}`);
}

test('an input that is named after its answer becomes a deletion', async () => {
  const deck = await readNoteWithBothSides("if <input size='5' name='a<b_12345678'>:");

  expect(deck.cards).toEqual([
    { front: 'if <span class="cloze">[…]</span>:', back: 'if <span class="cloze">a&lt;b</span>:' },
  ]);
});

test('a card whose answer only a script knows is imported with a warning', async () => {
  const deck = await readNoteWithBothSides("2 + 2 = <input id='sum'>");

  expect(deck.warnings).toEqual([{ reason: 'identicalSides', count: 1, lineNumber: 2 }]);
});
