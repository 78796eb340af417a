import { useEffect, useState } from 'react';

import { isMediaName } from '../../../core/content/media/mediaNames';
import { useRuntime } from '../../hooks/useRuntime';

/**
 * @param {string | undefined} mediaName
 * @returns {string | null | undefined} Undefined while it is looked up, and null if there is no file.
 */
export function useMediaUri(mediaName) {
  const { logError, mediaFiles } = useRuntime();
  const [urisByName, setUrisByName] = useState({});

  useEffect(() => {
    if (isMediaName(mediaName)) {
      mediaFiles
        .findFileUri(mediaName)
        .then((uri) => setUrisByName((uris) => ({ ...uris, [mediaName]: uri })), logError);
    }
  }, [logError, mediaFiles, mediaName]);

  return isMediaName(mediaName) ? urisByName[mediaName] : null;
}
