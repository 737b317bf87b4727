export const CALLS_ON_THE_MAP = 8000;

const CATEGORIES = ['Water', 'Food', 'Shelter', 'Medical', 'Baby supplies', 'Transport', 'Other'];
const URGENCIES = ['Low', 'Medium', 'High'];
const CALLS_IN_A_ROW = 100;
const DEGREES_APART = 0.002;

function call(index: number): string[] {
  return [
    `Caller ${index + 1}`,
    CATEGORIES[index % CATEGORIES.length],
    URGENCIES[index % URGENCIES.length],
    String(1 + (index % 5)),
    'The ground floor is under water',
    '',
    (39.72 + Math.floor(index / CALLS_IN_A_ROW) * DEGREES_APART).toFixed(4),
    (-89.75 + (index % CALLS_IN_A_ROW) * DEGREES_APART).toFixed(4),
  ];
}

/** A hotline's night: calls all over the town, and one from someone who gave no exact place. */
export function callLog(): Buffer {
  const rows = [
    ['Caller', 'Type', 'Priority', 'People', 'Description', 'Address', 'Latitude', 'Longitude'],
    ...Array.from({ length: CALLS_ON_THE_MAP }, (_, index) => call(index)),
    ['Ben Ito', 'Medical', 'Critical', '2', 'Father needs oxygen', 'Springfield IL', '', ''],
  ];
  return Buffer.from(rows.map((row) => row.join(',')).join('\n'));
}
