import type { ReactNode } from 'react';

import { changeSettings, useSetting } from '@/context/settings';
import { useText } from '@/context/text';
import type { Language } from '@/lib/domain/records/settings';
import { LANGUAGE_NAMES } from '@/lib/domain/shop-defaults';

import { Chips } from '../Chips';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value: value as Language, label }));

export function LanguageChips(): ReactNode {
  const t = useText();
  return (
    <Chips
      label={t('common.language')}
      options={OPTIONS}
      value={useSetting('language')}
      onChange={(language) => changeSettings({ language })}
    />
  );
}
