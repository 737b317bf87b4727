import type { DisasterKind } from '@relief/domain/disasters/disaster';

export interface DisasterRow {
  id: string;
  name: string;
  kind: DisasterKind;
  west: number;
  south: number;
  east: number;
  north: number;
  created_by: string;
  started_at: number;
  ended_at: number | null;
}
