import { useSetting } from '@/context/settings';
import { useFormats } from '@/context/text';
import { listedParts } from '@/lib/domain/cut-list/exchange';
import type { CutWork } from '@/lib/domain/cut-list/work';
import { writePartsCsv } from '@/lib/domain/parts-list';
import { safeFileName } from '@/lib/domain/text';
import { shareFile } from '@/lib/platform/share';

export function useExportCsv({ type, units, inputs }: CutWork, name: string): () => Promise<void> {
  const language = useSetting('language');
  const { decimal } = useFormats().region.separators;
  return () =>
    shareFile(
      safeFileName(name, 'csv'),
      writePartsCsv(listedParts(inputs, type), { units, decimal, language }),
      'text/csv',
    );
}
