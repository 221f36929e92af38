import type { ModelClient, LlmFailure, ToolDefinition } from '../services/modelClient';

const TEST_TOOL: ToolDefinition = {
  name: 'confirm_connection',
  description: 'Confirms that the connection works.',
  parameters: {
    type: 'object',
    properties: { status: { type: 'string', enum: ['ready'] } },
    required: ['status'],
  },
};

/**
 * Asks the model for one tool call, which proves key, credit and tool use. A model list proves
 * none of them. Resolves with undefined on success.
 */
export async function testConnection(
  client: ModelClient,
  signal: AbortSignal,
): Promise<LlmFailure | undefined> {
  const text = `Call the ${TEST_TOOL.name} tool with the status "ready".`;
  const result = await client.chat([{ role: 'user', text }], [TEST_TOOL], signal);
  if (!result.isOk) return result.failure;
  const hasCalledTool = result.message.toolCalls.some(({ name }) => name === TEST_TOOL.name);
  return hasCalledTool ? undefined : { code: 'toolsUnsupported' };
}
