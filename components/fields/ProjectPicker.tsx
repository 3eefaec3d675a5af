import { useMemo, type ReactNode } from 'react';

import { useProjectChoices } from '@/context/project-links';
import { useText } from '@/context/text';

import type { FieldProps } from './FieldFrame';
import { SearchPicker } from './SearchPicker';

export function ProjectPicker({
  needed,
  ...field
}: Omit<FieldProps<string | null>, 'label'> & { needed?: boolean }): ReactNode {
  const t = useText();
  const projects = useProjectChoices();
  const choices = useMemo(() => projects?.map(({ id, name }) => ({ id, label: name })), [projects]);
  return (
    <SearchPicker
      {...field}
      label={t('common.project')}
      choices={choices}
      noneLabel={needed ? undefined : t('common.noProject')}
    />
  );
}
