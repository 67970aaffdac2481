import type {Schema} from 'yup';
import type {BatchItemResult, BatchResult} from './api';
import {validateInput} from './schemas/validation';

function readItemId(item: unknown): string {
  const {id} = Object(item) as {id?: unknown};
  return typeof id === 'string' ? id : '';
}

/**
 * Answers each item of a batch. `storeItems` receives the valid items, one per
 * id, and returns those that it created or rejected; the rest are duplicates.
 */
export async function processBatch<Item extends {id: string}>(
  schema: Schema<Item>,
  items: unknown[],
  storeItems: (items: Item[]) => Promise<BatchItemResult[]>,
): Promise<BatchResult> {
  const validations = items.map(item => ({
    id: readItemId(item),
    ...validateInput(schema, item),
  }));
  const validItems = new Map<string, Item>();
  for (const validation of validations) {
    if (validation.isValid && !validItems.has(validation.value.id)) {
      validItems.set(validation.value.id, validation.value);
    }
  }
  const storedResults =
    validItems.size > 0 ? await storeItems([...validItems.values()]) : [];
  const resultsById = new Map(storedResults.map(result => [result.id, result]));

  const results = validations.map((validation): BatchItemResult => {
    const {id} = validation;
    if (!validation.isValid) {
      return {id, status: 'rejected', message: validation.message};
    }
    const result = resultsById.get(validation.value.id);
    const isFirstOccurrence =
      validItems.get(validation.value.id) === validation.value;
    return result && (isFirstOccurrence || result.status === 'rejected')
      ? {...result, id}
      : {id, status: 'duplicate'};
  });
  return {results};
}
