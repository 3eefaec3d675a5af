import { dateOf, type Instant } from '@/lib/domain/calendar';
import type { Formats } from '@/lib/i18n/formats';
import type { Translate } from '@/lib/i18n/text';

const NAMES_SHOWN = 20;

export const momentOf = (formats: Formats, at: Instant): string => `${formats.date(dateOf(at))} ${formats.time(at)}`;

export const missingFiles = (t: Translate, names: string[]): string =>
  t('backup.missing', {
    count: names.length,
    names: names.slice(0, NAMES_SHOWN).join(', ') + (names.length > NAMES_SHOWN ? ', …' : ''),
  });
