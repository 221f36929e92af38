import { isLocalUrl } from '../../api/address';
import type { DeviceLlm, DeviceLlmFailure } from '../../api/onDevice/deviceLlm';
import { isOllamaUrl } from '../../api/selfHostedServer';
import { formatCount } from '../../model/wording/wording';
import type { LlmFailure } from '../../services/modelClient';
import { describeLlmFailure, type FailureDescription } from '../../services/llmFailure';
import type { ProviderConfig } from '../../services/providerConfig';

const MEGABYTE = 1e6;
const GIGABYTE = 1e9;
const NOT_SET_UP = 'Not set up';

/** The general advice sends the user to this screen, so here it says what to do on it. */
const SETUP_DETAILS: Partial<Record<LlmFailure['code'], string>> = {
  keyRejected: 'Check that you copied the whole key, and that it is still active.',
  keyMissing: 'Enter your API key.',
  modelNotFound: 'Check its name, or choose a model from the list.',
  malformedReply: 'The answer is not what this provider should send. Try another model.',
  truncated: 'Try another model.',
};

/** Decimal units, as iOS and Android show them. */
export function formatByteCount(byteCount: number): string {
  const megabyteCount = Math.ceil(byteCount / MEGABYTE);
  return megabyteCount < GIGABYTE / MEGABYTE
    ? `${megabyteCount} MB`
    : `${(byteCount / GIGABYTE).toFixed(1)} GB`;
}

export function describeSetupFailure(failure: LlmFailure): FailureDescription {
  const { title, detail } = describeLlmFailure(failure);
  return { title, detail: SETUP_DETAILS[failure.code] ?? detail };
}

export function describeServerStatus(config: ProviderConfig | undefined, hasKey: boolean): string {
  if (!config) return NOT_SET_UP;
  if (!config.baseUrl) return hasKey ? 'Key saved' : 'Key needed on this device';
  if (!isLocalUrl(config.baseUrl)) return `Remote: ${new URL(config.baseUrl).hostname}`;
  return `${isOllamaUrl(config.baseUrl) ? 'Ollama' : 'Server'} on your network`;
}

export function describeDeviceStatus(models: readonly DeviceLlm[]): string {
  if (models.some(({ status }) => status === 'downloading')) return 'Downloading…';
  const readyLlms = models.filter(({ status }) => status === 'ready');
  if (readyLlms.length === 0) return models.length > 0 ? 'No model ready' : NOT_SET_UP;
  const totalByteCount = readyLlms.reduce((sum, { byteCount = 0 }) => sum + byteCount, 0);
  return `${formatCount(readyLlms.length, 'model')} · ${formatByteCount(totalByteCount)}`;
}

function describeFileFailure(failure: DeviceLlmFailure): string {
  switch (failure.code) {
    case 'interrupted':
      return 'The download was interrupted. Check your connection.';
    case 'copyFailed':
      return "The file couldn't be copied. Choose it again.";
    case 'notGguf':
      return "This isn't a GGUF model. Use the .gguf file itself, not a page about it.";
    case 'incomplete':
      return 'The file is incomplete or damaged.';
    case 'missing':
      return 'No longer on this device. The system can remove models when storage is low.';
    case 'httpError':
      return failure.status === 404
        ? 'There is no file at this address (404).'
        : `The server refused the download (${failure.status}).`;
    case 'noSpace':
      return `Not enough space. Free ${formatByteCount(failure.missingByteCount)} more on this device.`;
  }
}

export function describeDeviceLlm(model: DeviceLlm): string {
  const { status, failure, byteCount, writtenByteCount } = model;
  if (failure && status === 'failed') return describeFileFailure(failure);
  if (status === 'ready') return `Ready · ${formatByteCount(byteCount ?? 0)}`;
  if (status === 'copying') return `Copying · ${formatByteCount(byteCount ?? 0)}`;
  if (status === 'downloading' && writtenByteCount === 0) return 'Connecting…';
  const total = byteCount ? ` of ${formatByteCount(byteCount)}` : ' so far';
  const progress = `${formatByteCount(writtenByteCount)}${total}`;
  if (status === 'downloading') return progress;
  return `${failure ? 'Interrupted' : 'Paused'} · ${progress}`;
}
