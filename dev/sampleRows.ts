/** An application list as people keep one: with a title, a changed row, new rows and mistakes. */
export const APPLICATION_ROWS = [
  ['Application portfolio 2027'],
  [''],
  ['Name', 'Type', 'Owner', 'Annual cost', 'Notes'],
  ['web shop', 'Application Component', 'Digital', '240000', ''],
  ['Billing', 'Application Component', 'Shared services', '95000', ''],
  ['Route planner', 'Application Component', 'Logistics', '48000', 'Contract ends in June'],
  ['Returns portal', 'Application Component', 'Digital', '31000', ''],
  ['Track parcel', 'Application Service', 'Logistics', '', ''],
  ['Archive server', 'Node', 'Operations', '12000', ''],
  ['Payroll', 'SaaS', 'People', '27000', ''],
  ['', 'Application Component', 'Finance', '8000', ''],
];

export function joinRows(rows: readonly string[][], delimiter: string): string {
  return rows.map((cells) => cells.join(delimiter)).join('\r\n');
}
