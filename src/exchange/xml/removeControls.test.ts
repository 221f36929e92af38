import { runTask } from '../../tasks/pausableTask';
import { createNoticeLog } from '../report';
import { PART_LENGTH, removeControls } from './removeControls';

function cleanXml(xml: string): string {
  return runTask(removeControls(xml, createNoticeLog()));
}

it('replaces a run of controls and references between words with one space', () => {
  expect(cleanXml('<a>one&#xB;\v&#12;two</a>')).toBe('<a>one two</a>');
});

it('keeps a reference in CDATA, where it is text', () => {
  expect(cleanXml('<a><![CDATA[use &#8; here]]>&#8;</a>')).toBe('<a><![CDATA[use &#8; here]]></a>');
});

it('keeps a reference in CDATA that is longer than a part', () => {
  const xml = `<a><![CDATA[${' '.repeat(PART_LENGTH)}<b>&#8;]]></a>`;

  expect(cleanXml(xml)).toHaveLength(xml.length);
});
