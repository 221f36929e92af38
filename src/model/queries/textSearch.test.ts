import { createTextMatcher } from './textSearch';

it('matches without regard to case and accents', () => {
  expect(createTextMatcher('CAFE')('Café bestellen')).toBe(true);
});

it('matches terms in any order across texts', () => {
  expect(createTextMatcher('process order')('Handle order', 'Business process')).toBe(true);
});

it('treats regular expression syntax as text', () => {
  expect(createTextMatcher('.*')('Billing')).toBe(false);
});
