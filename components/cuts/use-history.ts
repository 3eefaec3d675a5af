import { useRef, useState } from 'react';

import type { ChangeWork } from '@/context/cut-draft';
import { showToast } from '@/context/notices';
import { useText } from '@/context/text';
import type { CutInputs } from '@/lib/domain/records/shop';

import type { Bench } from './bench';

const MOST_STEPS = 20;

/** Edits to a list's inputs, undone one at a time. */
export function useHistory(change: ChangeWork): Pick<Bench, 'edit' | 'undo'> {
  const t = useText();
  const steps = useRef<CutInputs[]>([]);
  const [canUndo, setCanUndo] = useState(false);

  /** Undoes `before`'s edit and every later one. */
  async function goBackTo(before: CutInputs | undefined): Promise<void> {
    if (!before || !steps.current.includes(before)) return;
    steps.current = steps.current.slice(0, steps.current.lastIndexOf(before));
    setCanUndo(steps.current.length > 0);
    await change(() => ({ inputs: before }));
  }

  return {
    undo: canUndo ? () => goBackTo(steps.current[steps.current.length - 1]) : null,
    async edit(edit, confirmation) {
      let before: CutInputs | undefined;
      await change(({ inputs }) => {
        before = inputs;
        return { inputs: edit(inputs) };
      });
      steps.current = [...steps.current.slice(1 - MOST_STEPS), ...(before ? [before] : [])];
      setCanUndo(true);
      if (confirmation)
        showToast({ message: confirmation, action: { label: t('common.undo'), onPress: () => goBackTo(before) } });
    },
  };
}
