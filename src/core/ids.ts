import { v5 as uuidV5 } from 'uuid';

/** Part of the stored format: changing it changes every derived id. */
const ID_NAMESPACE = '6f1c0a52-3f0e-4b7d-9a55-0c8e2d7b41e9';

/** Returns the UUIDv5 of `parts`, so that every device derives the same id from the same values. */
export function deriveId(...parts: (string | number)[]): string {
  return uuidV5(JSON.stringify(parts), ID_NAMESPACE);
}
