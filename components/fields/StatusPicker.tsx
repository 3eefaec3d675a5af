import type { ReactNode } from 'react';

import { useStatuses, useStatusName } from '@/context/statuses';
import type { Status } from '@/lib/domain/records/shop';

import type { FieldProps } from './FieldFrame';
import { Picker } from './Picker';

export function StatusPicker({ kind, ...field }: FieldProps<string> & { kind: Status['kind'] }): ReactNode {
  const nameOf = useStatusName();
  const options = (useStatuses(kind) ?? []).map((status) => ({ value: status.id, label: nameOf(status) }));
  return <Picker {...field} options={options} />;
}
