import type { Translate } from '../messages/translator';
import type { RowProblem } from './routes';

/** "Row 4, column headcount" */
export function placeOfProblem({ row, column }: RowProblem, t: Translate): string {
  return column === null ? t('imports.row', { row }) : t('imports.rowAndColumn', { row, column });
}
