import { useState } from 'react';
import { View } from 'react-native';

import type * as Phone from './page-preview';

const PAGE_PIXELS = 800;

export const PagePreview: typeof Phone.PagePreview = function PagePreview({ page }) {
  const [{ width, height }, setFrame] = useState({ width: PAGE_PIXELS, height: 0 });
  const scale = width / PAGE_PIXELS || 1;
  const fitted = { width: PAGE_PIXELS, height: height / scale, transform: `scale(${scale})`, transformOrigin: '0 0' };
  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <iframe title={page.title} srcDoc={page.markup} style={{ ...fitted, position: 'absolute', border: 0 }} />
    </View>
  );
};
