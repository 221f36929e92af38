import { runTask } from '../../tasks/pausableTask';
import { serializeXml } from './serializeXml';
import { createXmlNode } from './xmlNode';

it('indents a shared style by the depth of each use', () => {
  const style = createXmlNode('style', {}, [createXmlNode('font')]);
  const root = createXmlNode('node', {}, [style, createXmlNode('node', {}, [style])]);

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
