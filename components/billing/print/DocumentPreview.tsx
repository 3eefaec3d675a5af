import { useMemo, type ReactNode } from 'react';

import { setQuoteStage, useDocument, type DocumentView } from '@/context/documents';
import { useEmbeddedImage } from '@/context/media';
import { showToast } from '@/context/notices';
import { useSetting } from '@/context/settings';
import { useFormats, useText } from '@/context/text';

import { MissingRecord } from '../../MissingRecord';
import { PreviewScreen } from '../../PreviewScreen';
import { KIND_LOOKS } from '../DocumentListRow';
import { documentPage } from './document-page';

export function DocumentPreview({ id }: { id: string }): ReactNode {
  const t = useText();
  const document = useDocument(id);
  const logo = useEmbeddedImage(document?.seller.logoFileName ?? null);
  if (!document || logo === undefined)
    return <MissingRecord title={t('common.preview')} record={document ? undefined : document} />;
  return <Loaded document={document} logo={logo} />;
}

function Loaded({ document, logo }: { document: DocumentView; logo: string | null }): ReactNode {
  const t = useText();
  const format = useFormats();
  const language = useSetting('language');
  const paper = useSetting('paper');
  const page = useMemo(
    () => documentPage(document, { t, format, language, paper, logo }),
    [document, t, format, language, paper, logo],
  );

  // A share sheet does not say whether anything was sent, so the user is asked.
  function offerSent(): void {
    if (document.kind !== 'quote' || document.stage !== 'draft') return;
    showToast({
      message: t('billing.quote.stillDraft'),
      action: { label: t('billing.quote.markSent'), onPress: () => setQuoteStage(document.id, 'sent') },
    });
  }

  return <PreviewScreen page={page} hue={KIND_LOOKS[document.kind].hue} onShared={offerSent} />;
}
