import type { ReactNode } from 'react';

import { toolById } from '@/constants/tools';
import { useSetting } from '@/context/settings';

import { PreviewScreen } from '../PreviewScreen';
import type { ListScreenProps } from './RoutedList';
import { listAsPage } from './sharing';
import { useWording } from './wording';

export function ListPreviewScreen({ list }: ListScreenProps): ReactNode {
  const page = listAsPage(list, useWording(list), { language: useSetting('language'), paper: useSetting('paper') });
  return <PreviewScreen page={page} hue={toolById('board-foot').hue} />;
}
