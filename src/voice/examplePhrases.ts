/** Each builds completely on an empty free canvas. */
export const EXAMPLE_PHRASES = [
  'We have a web shop that talks to a payment gateway and stores orders in a Postgres database',
  'The order process has three steps: receive order, check stock and ship order, each triggering the next',
  'Add an app called CRM. It reads data object Customer and runs on server Atlas.',
];
