import { nameRefusal } from '@/lib/domain/named-lists';
import { explain } from '@/lib/i18n/text';

/** A form's check by the same rule that the save applies. */
export const nameCheck =
  (taken: string[]) =>
  (name: string): string | undefined => {
    const refusal = nameRefusal(name, taken);
    return refusal ? explain(refusal) : undefined;
  };
