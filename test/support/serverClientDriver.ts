import { VALID_API_KEY } from '../../dev/providerServer/dialect';
import type { Endpoint } from '../../src/api/httpTransport';
import { createServerClient } from '../../src/api/serverClient';
import type { LlmMessage, TextListener, ToolDefinition } from '../../src/services/modelClient';
import type { ServerKind } from '../../src/services/providerConfig';
import { startTestProvider } from './testProvider';

/** `compatible` is a self-hosted server with a /v1 address. */
export type ServerName = ServerKind | 'compatible';

export const CREATE_TOOL: ToolDefinition = {
  name: 'create_element',
  description: 'Creates an element.',
  parameters: {
    type: 'object',
    properties: { name: { type: 'string' }, layer: { type: 'string', enum: ['a', 'b'] } },
    required: ['name'],
  },
};

export const PROMPT: LlmMessage[] = [
  { role: 'system', text: 'You are an architect.' },
  { role: 'user', text: 'Add CRM and ERP.' },
];

/** A real client for one provider, connected to the loopback server. */
export async function startServerClient(
  name: ServerName,
  {
    isOnline,
    onText,
    ...overrides
  }: Partial<Endpoint> & { isOnline?: boolean; onText?: TextListener } = {},
) {
  const { server, services } = await startTestProvider({ isOnline });
  const baseUrls = {
    ...server.cloudBaseUrls,
    ollama: server.ollamaUrl,
    compatible: server.compatibleUrl,
  };
  const endpoint: Endpoint = {
    kind: name === 'compatible' ? 'ollama' : name,
    baseUrl: baseUrls[name],
    model: 'model-a',
    apiKey: VALID_API_KEY,
    ...overrides,
  };
  const client = createServerClient(services.network, async () => endpoint);
  const controller = new AbortController();
  const chat = (messages = PROMPT, tools = [CREATE_TOOL]) =>
    client.chat(messages, tools, controller.signal, onText);

  return {
    server,
    endpoint,
    client,
    controller,
    chat,
    listLlms: () => client.listLlms(controller.signal),
    async getReply(messages?: LlmMessage[], tools?: ToolDefinition[]) {
      const result = await chat(messages, tools);
      if (!result.isOk) throw new Error(`chat failed with ${JSON.stringify(result.failure)}`);
      return result.message;
    },
    async getFailure() {
      const result = await chat();
      return result.isOk ? undefined : result.failure;
    },
  };
}
