/** One for each text ever taken, so that a provider's retry adds nothing. It holds nothing personal. */
export interface TextReceiptRow {
  id: string;
  /** The reference that the sender is given. */
  reference: string | null;
  /** Its place among the texts of its entry, from 1. */
  position: number;
}
