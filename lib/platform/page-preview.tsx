import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { PrintPage } from '@/lib/domain/print-page';

export function PagePreview({ page }: { page: PrintPage }): ReactNode {
  return (
    <WebView source={{ html: page.markup }} javaScriptEnabled={false} textZoom={100} accessibilityLabel={page.title} />
  );
}
