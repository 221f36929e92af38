import type { ToolName } from '../../src/agents/tools/toolNames';
import { createId } from '../../src/model/ids';
import type { ElementType } from '../../src/notation/elementTypes';
import type { RelationshipType } from '../../src/notation/relationshipTypes';
import type { ChatResult, ToolCall } from '../../src/services/modelClient';

export type ScriptedCall = Omit<ToolCall, 'id'>;

/** A text, or one batch of tool calls. */
export type ScriptedReply = string | ScriptedCall[];

export function callTool(name: ToolName, toolArguments: object = {}): ScriptedCall {
  return { name, arguments: toolArguments };
}

export function createElement(type: ElementType, name: string, description?: string): ScriptedCall {
  return callTool('create_element', { type, name, ...(description && { description }) });
}

export function createRelationship(
  source: string,
  type: RelationshipType,
  target: string,
  fields: object = {},
): ScriptedCall {
  return callTool('create_relationship', { type, source, target, ...fields });
}

export function toChatResult(reply: ScriptedReply): ChatResult {
  const [text, calls] = typeof reply === 'string' ? [reply, []] : ['', reply];
  const toolCalls = calls.map((call) => ({ ...call, id: createId() }));
  return { isOk: true, message: { role: 'assistant', text, toolCalls } };
}
