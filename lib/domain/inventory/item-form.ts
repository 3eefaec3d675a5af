import { rejectedEntry } from '../numbers/entry';
import type { CustomField } from '../records/inventory';
import { fitsType } from './custom-values';
import type { ItemDetails } from './stock';

type CustomKey = `custom_${string}`;

export type ItemForm = Omit<ItemDetails, 'minQty' | 'customValues'> & { minQty: string } & Record<CustomKey, string>;

/** It names the type, so that text left in a draft never turns up in a field that has become a number. */
export const customKey = ({ id, type }: CustomField): CustomKey => `custom_${type}_${id}`;

export function formOf(item: ItemDetails, fields: CustomField[]): ItemForm {
  const { category, name, qty, unit, minQty, location, customValues } = item;
  const form: ItemForm = { category, name, qty, unit, location, minQty: minQty ?? '' };
  for (const field of fields) {
    // Another device may have written the value before it heard that the type had changed.
    const value = customValues[field.id] ?? '';
    const unfit = field.type === 'number' && value ? rejectedEntry(value) : '';
    form[customKey(field)] = fitsType(value, field.type) ? value : unfit;
  }
  return form;
}

export function detailsOf(form: ItemForm, fields: CustomField[]): ItemDetails {
  const values = fields.map((field) => [field.id, (form[customKey(field)] ?? '').trim()]);
  return {
    category: form.category,
    name: form.name.trim(),
    qty: form.qty,
    unit: form.unit,
    minQty: form.minQty || null,
    location: form.location.trim(),
    customValues: Object.fromEntries(values.filter(([, value]) => value !== '')),
  };
}
