// Not `crypto.randomUUID`, which browsers withhold from pages served over plain HTTP.
import { v4 } from 'uuid';

export function newId(): string {
  return v4();
}
