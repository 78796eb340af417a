import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists } from './deleteIfExists';
import { detectFullStorage } from './detectFullStorage';
import { createTimeSlicer } from '../time/createTimeSlicer';

const ROOT_DIRECTORY_NAME = 'media';
/** Listing a directory is synchronous, so files are spread over 256 of them by their hash. */
const PREFIX_LENGTH = 2;
const WRITE_CHUNK_BYTES = 1024 * 1024;

/**
 * Keeps pictures and sounds in the document directory. Files are addressed by name, because an app
 * update changes the path of that directory.
 *
 * @typedef {object} MediaFileService
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} writeFile A name determines its
 *   content, so a complete file is not written again.
 * @property {(name: string) => Promise<Uint8Array>} readFile
 * @property {(name: string) => Promise<string | null>} findFileUri
 * @property {() => AsyncIterable<{ prefix: string, names: string[] }>} listFileGroups Yields every
 *   name, in small groups that share a prefix.
 * @property {(names: string[]) => Promise<void>} deleteFiles
 */

function getFile(name) {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, name.slice(0, PREFIX_LENGTH), name);
}

async function writeFile(name, bytes) {
  const file = getFile(name);
  if (file.exists && file.size === bytes.length) {
    return;
  }
  const yieldIfDue = createTimeSlicer();
  file.create({ intermediates: true, overwrite: true });
  for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTES) {
    file.write(bytes.slice(offset, offset + WRITE_CHUNK_BYTES), { append: true });
    await yieldIfDue();
  }
}

async function* listFileGroups() {
  const rootDirectory = new Directory(Paths.document, ROOT_DIRECTORY_NAME);
  for (const directory of rootDirectory.exists ? rootDirectory.list() : []) {
    yield { prefix: directory.name, names: directory.list().map((file) => file.name) };
  }
}

async function deleteFiles(names) {
  const yieldIfDue = createTimeSlicer();
  for (const name of names) {
    deleteIfExists(getFile(name));
    await yieldIfDue();
  }
}

/** @returns {MediaFileService} */
export function createMediaFileService() {
  return {
    writeFile: (name, bytes) => detectFullStorage(() => writeFile(name, bytes)),
    readFile: (name) => getFile(name).bytes(),
    async findFileUri(name) {
      const file = getFile(name);
      return file.exists ? file.uri : null;
    },
    listFileGroups,
    deleteFiles,
  };
}
