import type { Scene } from '../scene';

export default [
  {
    name: 'dev',
    options: { isMenuHidden: false },
    async run(app, captureState) {
      await app.tapLabel('Dev menu');
      await app.tapLabel('Pro');
      await captureState('menu');
    },
  },
] satisfies Scene[];
