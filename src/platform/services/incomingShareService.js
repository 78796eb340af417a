import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { createId } from './cryptoService';
import { detectFullStorage } from './detectFullStorage';
import { ANDROID_SHARE_URL } from '../deepLinks';

/** The picker's directory, so that "Delete all data" removes these copies too. */
const CACHE_DIRECTORY_NAME = 'DocumentPicker';
const IOS_INBOX_URL_PATTERN = /^file:.*Inbox\/[^/]+$/;

/** @typedef {{ document: import('./documentService').PickedDocument } | { text: string }} IncomingShare */

/**
 * @typedef {object} IncomingShareService
 * @property {(url: string) => Promise<IncomingShare | null>} receiveShare Takes what another app
 *   handed in. A document is a copy in the purgeable cache. Null if there is nothing readable.
 */

async function cacheFile(transferFile) {
  // Only a transfer into a directory reveals the display name behind an Android content URI.
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME, createId());
  directory.create({ intermediates: true });
  await detectFullStorage(() => transferFile(directory));
  const [{ uri, name, size }] = directory.list();
  return { document: { uri, name, byteCount: size } };
}

async function receiveFile(uri) {
  if (uri.startsWith('content://')) {
    return cacheFile((directory) => new File(uri).copy(directory));
  }
  // iOS copies the file to the app's Inbox and never deletes it. Any other file URL could name the
  // app's own data.
  if (Platform.OS === 'ios' && IOS_INBOX_URL_PATTERN.test(uri)) {
    return cacheFile((directory) => new File(uri).move(directory));
  }
  return null;
}

async function receiveSendIntent() {
  // The resolved form of a payload is not used, because it would request a shared web address.
  const [payload] = getSharedPayloads();
  clearSharedPayloads();
  if (!payload) {
    return null;
  }
  return payload.value.startsWith('content://')
    ? receiveFile(payload.value)
    : { text: payload.value };
}

/** @returns {IncomingShareService} */
export function createIncomingShareService() {
  return {
    receiveShare: (url) => (url === ANDROID_SHARE_URL ? receiveSendIntent() : receiveFile(url)),
  };
}
