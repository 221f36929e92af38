import { runTask } from '../../tasks/pausableTask';
import { serializeXml } from './serializeXml';
import { createNode } from './xmlNode';

it('indents a shared style by the depth of each use', () => {
  const style = createNode('style', {}, [createNode('font')]);
  const root = createNode('node', {}, [style, createNode('node', {}, [style])]);

  expect(runTask(serializeXml(root)).split('\n').slice(1)).toEqual([
    '<node>',
    '  <style>',
    '    <font/>',
    '  </style>',
    '  <node>',
    '    <style>',
    '      <font/>',
    '    </style>',
    '  </node>',
    '</node>',
    '',
  ]);
});
