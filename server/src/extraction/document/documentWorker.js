import { createTaskHandler } from '../workerPool.js';
import { readDocument } from './readDocument.js';

export default createTaskHandler(readDocument);
