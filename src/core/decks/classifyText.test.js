import { classifyText } from './classifyText';
import { createLectureNotes } from '../../../dev/seeds/createLectureNotes';

test.each([
  ['an Anki export', '#separator:tab\n#html:true\nchat\tcat'],
  ['a Quizlet export', 'chat\tcat\nchien\tdog'],
  ['a Quizlet export on one line', 'chat\tcat;chien\tdog;'],
  ['CSV', 'chat,cat\nchien,dog'],
  ['a Markdown table', '| Term | Meaning |\n|---|---|\n| RNA | messenger |'],
  ['a word list with hyphens', 'le chat - cat\nle chien - dog, hound'],
  ['a numbered word list with equals signs', '1. le chat = cat\n2. le chien = dog'],
])('takes %s as a deck', (_, text) => {
  expect(classifyText(text)).toBe('deck');
});

test.each([
  ['definitions after colons', 'Organelles\nNucleus: stores DNA\nVacuole: storage'],
  ['pairs of words', '猫 cat\n犬 dog'],
  [
    'an export with long fronts',
    'Which gas?\nA. Neon\nB. Iron\tNeon\nWhich metal?\nA. Tin\nB. Air\tTin',
  ],
])('takes %s as either', (_, text) => {
  expect(classifyText(text)).toBe('either');
});

test.each([
  ['no text', ''],
  ['prose', createLectureNotes(6000)],
  ['one sentence with a comma', 'However, cells divide.'],
  ['an outline indented with tabs', 'Cells\n\tNucleus\n\tMembrane\n\t\tLipids'],
  ['bullets pasted from Word', '•\tCells divide\n•\tGenes mutate\n•\tSpecies evolve'],
  ['a numbered list pasted from Word', '1.\tCells divide\n2.\tGenes mutate\na)\tSpecies evolve'],
  ['words without meanings', 'mitosis\nmeiosis\nosmosis'],
])('takes %s as notes', (_, text) => {
  expect(classifyText(text)).toBe('notes');
});
