/** An animal cell, with an arrow that points at a mitochondrion. */
export const CELL_DIAGRAM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="420" viewBox="0 0 300 210">
  <rect width="300" height="210" fill="#F0F9FF"/>
  <path d="M28 108C22 52 74 16 140 20s118 30 116 88-48 86-120 84S33 160 28 108z" fill="#BAE6FD" stroke="#0284C7" stroke-width="4"/>
  <circle cx="112" cy="100" r="33" fill="#C4B5FD" stroke="#6D28D9" stroke-width="3"/>
  <circle cx="119" cy="94" r="11" fill="#7C3AED"/>
  <g fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M88 62a45 45 0 0 0-4 73M77 56a56 56 0 0 0-6 82" stroke="#8B5CF6" stroke-width="5"/>
    <path d="M122 152q22-10 44 0M126 162q18-8 36 0M132 172q12-6 24 0" stroke="#059669" stroke-width="6"/>
    <g transform="rotate(50 196 92)" stroke="#C2410C" stroke-width="3">
      <rect x="164" y="76" width="64" height="32" rx="16" fill="#FDBA74"/>
      <path d="M173 94l6-9 7 15 7-16 7 16 7-16 7 15 5-8"/>
    </g>
    <path d="M274 36l-54 40m4-15l-4 15 15 1" stroke="#0F172A" stroke-width="4"/>
  </g>
  <g fill="#F472B6"><circle cx="160" cy="48" r="7"/><circle cx="202" cy="152" r="9"/><circle cx="92" cy="160" r="6"/></g>
</svg>`;
