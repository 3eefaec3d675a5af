import { useEffect, useState } from 'react';

import { mediaUri } from '@/lib/platform/files';

/** null while it loads, and when the file is not on this device. */
export function useMediaUri(fileName: string | null): string | null {
  const [found, setFound] = useState<{ fileName: string; uri: string } | null>(null);
  useEffect(() => {
    if (fileName)
      mediaUri(fileName).then(
        (uri) => setFound({ fileName, uri }),
        () => setFound(null),
      );
  }, [fileName]);
  return found?.fileName === fileName ? found.uri : null;
}
