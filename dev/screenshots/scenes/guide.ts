import type { Scene } from '../scene';

export default [
  {
    name: 'guide',
    async run(app, captureState) {
      if (app.size === 'phone') await app.tapLabel('Settings');
      await app.tapLabel('Notation guide');
      await captureState('elements');
      await app.tapLabel('Business actor');
      await app.tapLabel(/^It is assigned to/);
      await captureState('element');
      await app.tapLabel('Back');
      await app.tapLabel('Relationships');
      await captureState('relationships');
      await app.tapLabel('Access');
      await app.tapLabel(/^To,/);
      await captureState('relationship');
      await app.tapLabel('Back');
      await app.tapLabel('Composition');
      await captureState('rule');
      await app.tapLabel('Back');
      await app.tapLabel('Method');
      await captureState('method');
      await app.getByLabel('Search the guide').fill('database');
      await captureState('synonym');
      await app.getByLabel('Search the guide').fill('sprocket');
      await captureState('no-match');
    },
  },
] satisfies Scene[];
