/** Each value names both a tone and a color role. */
export const PHASE_TONES = { work: 'primary', break: 'success' };
