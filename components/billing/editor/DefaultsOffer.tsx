import type { ReactNode } from 'react';

import { useSetting } from '@/context/settings';
import { useText } from '@/context/text';
import { taxFieldsOf, type TaxFields } from '@/lib/domain/billing/form';

import { Chip } from '../../Chips';
import { Row } from '../../Layout';
import { useContent, type EditorPart } from './use-content';

/** For a document that was begun before the business profile had taxes or terms. */
export function DefaultsOffer({ form }: EditorPart): ReactNode {
  const t = useText();
  const { taxes, terms } = useSetting('profile');
  const content = useContent(form);
  const lacksTaxes = taxes.length > 0 && content.taxes.length === 0;
  const lacksTerms = terms !== '' && content.terms === '';
  if (!lacksTaxes && !lacksTerms) return null;

  function takeTaxes(): void {
    for (const [name, value] of Object.entries(taxFieldsOf(taxes)))
      form.setValue(name as keyof TaxFields, value, { shouldValidate: true });
  }

  return (
    <Row wrap>
      {lacksTaxes && <Chip icon="add" label={t('billing.editor.usualTaxes')} onPress={takeTaxes} />}
      {lacksTerms && (
        <Chip icon="add" label={t('billing.editor.usualTerms')} onPress={() => form.setValue('terms', terms)} />
      )}
    </Row>
  );
}
