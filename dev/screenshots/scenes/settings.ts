import type { Scene } from '../scene';

export default [
  {
    name: 'settings',
    async run(app, captureState) {
      await app.tapLabel('Settings');
      await captureState('top');
      await app.getByLabel('Licences').scrollIntoViewIfNeeded();
      await captureState('about');
      await app.tapLabel('Licences');
      await captureState('licences');
    },
  },
] satisfies Scene[];
