import type { ModelClient } from '../services/modelClient';
import type { CloudKind } from '../services/providerConfig';
import type { NetworkService } from '../services/providerServices';
import { captureFailure, FailureError, type Outcome } from './failureError';
import { ANTHROPIC_FORMAT } from './formats/anthropic';
import { createChatCompletionsFormat } from './formats/chatCompletions';
import { GEMINI_FORMAT } from './formats/gemini';
import { OLLAMA_FORMAT } from './formats/ollama';
import { OPENAI_FORMAT, XAI_FORMAT } from './formats/responses';
import type { ChatRequest, WireFormat } from './formats/wireFormat';
import { createSender, type Endpoint } from './httpTransport';
import { createTextCollector } from './replyText';
import { fetchCloudLlmPredicate, isOllamaUrl } from './selfHostedServer';

const CLOUD_FORMATS: Record<CloudKind, WireFormat> = {
  openai: OPENAI_FORMAT,
  xai: XAI_FORMAT,
  anthropic: ANTHROPIC_FORMAT,
  google: GEMINI_FORMAT,
  aimlapi: createChatCompletionsFormat('/models?type=openai/chat-completions'),
};
const COMPATIBLE_SERVER_FORMAT = createChatCompletionsFormat('/models');

/** The optional parts of a request, and what a provider's rejection of each mentions. */
const REJECTION_PATTERNS = {
  isStreamed: /\bstream/i,
  hasOptionalParameters: /effort|reasoning|think|max_tokens/i,
};
/** A server that already holds the model answers the load request sooner than this. */
const LOAD_REPORT_DELAY_MS = 500;

export type LlmListResult = Outcome<{ models: string[] }>;

/** Called with true when a request starts to wait for the server to load its model, then with false. */
export type LoadingListener = (isLoading: boolean) => void;

export interface ServerClient extends ModelClient {
  listLlms(signal: AbortSignal): Promise<LlmListResult>;
}

function getWireFormat({ kind, baseUrl }: Endpoint): WireFormat {
  if (kind !== 'ollama') return CLOUD_FORMATS[kind];
  return isOllamaUrl(baseUrl) ? OLLAMA_FORMAT : COMPATIBLE_SERVER_FORMAT;
}

type RequestOptions = Pick<ChatRequest, keyof typeof REJECTION_PATTERNS>;

function findRejectedOption(error: unknown, options: RequestOptions) {
  if (!(error instanceof FailureError) || error.failure.code !== 'providerError') return undefined;
  const { detail } = error.failure;
  return (['isStreamed', 'hasOptionalParameters'] as const).find(
    (name) => options[name] && REJECTION_PATTERNS[name].test(detail),
  );
}

async function reportSlowLoad(
  load: Promise<void>,
  onLoadingChange: LoadingListener,
): Promise<void> {
  let isReported = false;
  const timer = setTimeout(() => {
    isReported = true;
    onLoadingChange(true);
  }, LOAD_REPORT_DELAY_MS);
  await load.finally(() => {
    clearTimeout(timer);
    if (isReported) onLoadingChange(false);
  });
}

/** `loadEndpoint` runs for each call, so the client holds no key between calls. */
export function createServerClient(
  network: NetworkService,
  loadEndpoint: () => Promise<Endpoint>,
  onLoadingChange: LoadingListener = () => undefined,
): ServerClient {
  let acceptedOptions: RequestOptions = { isStreamed: true, hasOptionalParameters: true };

  async function openSession(signal: AbortSignal) {
    const endpoint = await loadEndpoint();
    const format = getWireFormat(endpoint);
    const headers = format.getHeaders(endpoint.apiKey);
    const send = createSender({ network, endpoint, headers, signal });
    const session = { format, send, model: endpoint.model };

    // A self-hosted server can be reachable whatever the network state says.
    if (endpoint.kind === 'ollama')
      return { ...session, isForwarded: await fetchCloudLlmPredicate(send, endpoint.baseUrl) };
    if (!endpoint.apiKey) throw new FailureError({ code: 'keyMissing' });
    if (!(await network.isConnected())) throw new FailureError({ code: 'offline' });
    return { ...session, isForwarded: () => false };
  }

  return {
    chat: (messages, tools, signal, onText) =>
      captureFailure(async () => {
        const { format, send, model, isForwarded } = await openSession(signal);
        if (isForwarded(model)) {
          throw new FailureError({
            code: 'providerError',
            detail: `“${model}” runs in Ollama's cloud, so nothing was sent. Choose a model that runs on the server.`,
          });
        }
        if (format.prepareLlm)
          await reportSlowLoad(format.prepareLlm(send, model), onLoadingChange);

        // No provider lists the `options` that a model accepts, so a rejected one is dropped and
        // the request repeated.
        async function sendChat(options: RequestOptions): Promise<unknown> {
          try {
            const body = await send({
              ...format.buildChatRequest({ model, messages, tools, ...options }),
              stream: format.createStream(),
              onFragment: createTextCollector(onText),
            });
            acceptedOptions = options;
            return body;
          } catch (error) {
            const rejectedOption = findRejectedOption(error, options);
            if (!rejectedOption) throw error;
            return sendChat({ ...options, [rejectedOption]: false });
          }
        }
        return { message: format.parseReply(await sendChat(acceptedOptions)) };
      }),

    listLlms: (signal) =>
      captureFailure(async () => {
        const { format, send, isForwarded } = await openSession(signal);
        const models = new Set(await format.listLlms(send));
        return { models: [...models].filter((model) => !isForwarded(model)).sort() };
      }),
  };
}
