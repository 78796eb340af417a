// eld exports only to `import`, so `detectLanguage` loads it on first use through this module.
export { eld } from 'eld/extrasmall';
