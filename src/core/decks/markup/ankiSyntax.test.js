import { convertAnkiSyntax } from './ankiSyntax';
import { sanitizeHtml } from '../../content/html/sanitizeHtml';

const TABULAR = String.raw`\begin{tabular}{|l|c|} \hline half &amp; $\frac{1}{2}$ \\<br>\hline \end{tabular}`;

test.each([
  ['alone', `[latex]${TABULAR}[/latex]`],
  ['centered', `[latex]\\begin{center}${TABULAR}\\end{center}[/latex]`],
  ['pasted as code', `<pre>[latex]<pre>${TABULAR}</pre>[/latex]</pre>`],
])('converts a tabular that is %s to an array', (_, field) => {
  expect(sanitizeHtml(convertAnkiSyntax(field))).toBe(
    String.raw`\[\begin{array}{|l|c|} \hline \text{half} &amp; \frac{1}{2} \\ \hline \end{array}\]`,
  );
});
