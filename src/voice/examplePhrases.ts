/** Each builds completely on an empty free canvas. */
export const EXAMPLE_PHRASES = [
  'Add application component Billing',
  'Add business roles Buyer, Seller and Broker',
  'Add an app called CRM. It reads data object Customer and runs on server Atlas.',
];
