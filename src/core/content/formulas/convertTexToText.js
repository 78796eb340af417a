const SYMBOLS_BY_COMMAND = new Map(
  `alpha:α beta:β gamma:γ delta:δ epsilon:ε varepsilon:ε zeta:ζ eta:η theta:θ iota:ι kappa:κ
  lambda:λ mu:μ nu:ν xi:ξ pi:π rho:ρ sigma:σ tau:τ phi:φ varphi:φ chi:χ psi:ψ omega:ω Gamma:Γ
  Delta:Δ Theta:Θ Lambda:Λ Pi:Π Sigma:Σ Phi:Φ Psi:Ψ Omega:Ω times:× cdot:· div:÷ pm:± le:≤ leq:≤
  ge:≥ geq:≥ lt:< gt:> ne:≠ neq:≠ approx:≈ equiv:≡ sim:∼ propto:∝ infty:∞ sum:∑ prod:∏ int:∫
  sqrt:√ partial:∂ nabla:∇ in:∈ notin:∉ subset:⊂ subseteq:⊆ cup:∪ cap:∩ emptyset:∅ forall:∀
  exists:∃ neg:¬ not:¬ land:∧ lor:∨ to:→ rightarrow:→ leftarrow:← Rightarrow:⇒ implies:⇒ iff:⇔
  mid:| circ:∘ perp:⊥ ldots:… dots:… cdots:… over:/ {:{ }:} %:% $:$ &:& |:‖`
    .split(/\s+/)
    .map((entry) => entry.split(':')),
);
const FUNCTION_NAME_PATTERN =
  /^((arc)?(sin|cos|tan|cot|sec|csc)h?|ln|log|exp|lim|min|max|det|gcd)$/;
const SPACING_COMMAND_PATTERN = /^([\\,;: ]|q?quad)$/;
const FRACTION_PATTERN = /\\[dt]?frac\s*\{((?:[^{}]|\{[^{}]*\})*)\}\s*\{((?:[^{}]|\{[^{}]*\})*)\}/g;
const TOKEN_PATTERN = /\\(?:begin|end|color|textcolor)\{[^{}]*\}|\\([a-zA-Z]+|.)|[{}&]/gs;

function formatOperand(tex) {
  return /[+\-/]/.test(tex) ? `(${tex})` : tex;
}

function convertCommand(command = '') {
  if (FUNCTION_NAME_PATTERN.test(command)) {
    return ` ${command} `;
  }
  return SPACING_COMMAND_PATTERN.test(command) ? ' ' : (SYMBOLS_BY_COMMAND.get(command) ?? '');
}

/**
 * Approximates a formula on one line, for search and speech, without loading MathJax.
 *
 * @param {string} tex Without delimiters.
 * @returns {string} `\frac{\pi}{2}` becomes `π/2`. Commands that only format are dropped.
 */
export function convertTexToText(tex) {
  return tex
    .replace(
      FRACTION_PATTERN,
      (_, numerator, denominator) =>
        `{${formatOperand(numerator)}}/{${formatOperand(denominator)}}`,
    )
    .replace(TOKEN_PATTERN, (_, command) => convertCommand(command))
    .replace(/\s+/g, ' ')
    .trim();
}
