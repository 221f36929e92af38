import type { DeviceLlm } from '../../api/onDevice/deviceLlm';
import type { ProviderConfig } from '../../services/providerConfig';
import {
  describeDeviceLlm,
  describeDeviceStatus,
  describeServerStatus,
  formatByteCount,
} from './providerWording';

const CONFIG: ProviderConfig = { id: 'a', kind: 'ollama', model: 'm', keyRef: 'k', active: true };

it.each([
  [1, '1 MB'],
  [999_000_000, '999 MB'],
  [999_000_001, '1.0 GB'],
  [1_940_000_000, '1.9 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it.each([
  ['http://studio.local:11434', 'Ollama on your network'],
  ['http://studio.local:1234/v1', 'Server on your network'],
  ['https://llm.example.com/v1', 'Remote: llm.example.com'],
])('describes the server at %s as "%s"', (baseUrl, expected) => {
  expect(describeServerStatus({ ...CONFIG, baseUrl }, false)).toBe(expected);
});

it('asks for the key of a restored cloud provider', () => {
  expect(describeServerStatus({ ...CONFIG, kind: 'xai' }, false)).toBe('Key needed on this device');
});

it('counts only ready models', () => {
  const model = { id: 'a', name: 'A', byteCount: 1_900_000_000, writtenByteCount: 0 };
  const models: DeviceLlm[] = [
    { ...model, status: 'ready' },
    { ...model, status: 'paused' },
  ];

  expect(describeDeviceStatus(models)).toBe('1 model · 1.9 GB');
});

it('says how far an interrupted download has come', () => {
  const progress = { byteCount: 1_900_000_000, writtenByteCount: 700_000_000 };
  const model = { id: 'a', name: 'A', status: 'paused', failure: { code: 'interrupted' } };

  expect(describeDeviceLlm({ ...model, ...progress })).toBe('Interrupted · 700 MB of 1.9 GB');
});
