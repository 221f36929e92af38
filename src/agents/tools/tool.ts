import { z } from 'zod';

import type { Operation } from '../../model/editing/operation';
import type { JsonSchema, LlmMessage } from '../../services/modelClient';
import type { ChatMessage } from '../chat';
import type { UnconfirmedViewChange } from '../viewConsent';
import type { PendingBatch } from './pendingBatch';

/** Rejects one tool call. The agent reads the cause and the repair, and the user the first sentence. */
export class ToolError extends Error {}

export interface ToolContext {
  batch: PendingBatch;
  maxResultLength: number;
  /** The chat so far, whose latest request holds the user's answers. */
  messages: readonly ChatMessage[];
  /** What the agent has received in this turn, before this batch. */
  conversation: readonly LlmMessage[];
  /** The operations of this batch so far, whose consequences the user confirms together. */
  operations: Operation[];
  /** By view id: the changes to the user's views that the request does not ask for. */
  unconfirmedViews: Map<string, UnconfirmedViewChange>;
  /** True once a call of this batch is known to be rejected. No deletion runs then. */
  hasRejection: boolean;
  hasDeletion: boolean;
  specialistRoles: readonly string[];
  signal: AbortSignal;
}

interface ToolDescriptor {
  /** For the user. */
  label: string;
  /** For the agent. */
  description: string;
  isEditing: boolean;
}

export interface Tool extends ToolDescriptor {
  getParameters(): JsonSchema;
  /** Resolves with the text for the agent, or rejects with a ToolError. */
  run(rawArguments: unknown, context: ToolContext): Promise<string>;
}

function normalizeKeyword(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replace('isation', 'ization');
}

/** An enum that also accepts "application_component" and "realisation", as models write them. */
export function createKeywordSchema<const Value extends string>(values: readonly Value[]) {
  const findValue = (input: unknown) => {
    if (typeof input !== 'string') return input;
    return values.find((value) => normalizeKeyword(value) === normalizeKeyword(input)) ?? input;
  };
  return z.preprocess(findValue, z.enum(values));
}

function isBlank(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** Models send null or '' for an argument that they mean to omit, which could erase a text. */
function omitBlankArguments(rawArguments: unknown): unknown {
  if (typeof rawArguments !== 'object') return rawArguments;
  return Object.fromEntries(
    Object.entries(rawArguments ?? {}).filter(([, value]) => !isBlank(value)),
  );
}

/** Some providers reject `$schema` and `additionalProperties`. */
function toPortableSchema(schema: z.ZodType): JsonSchema {
  const jsonSchema = z.toJSONSchema(schema, {
    override: (context) => delete context.jsonSchema.additionalProperties,
  });
  return Object.fromEntries(Object.entries(jsonSchema).filter(([key]) => key !== '$schema'));
}

export function defineTool<Schema extends z.ZodType>({
  schema,
  run,
  ...descriptor
}: ToolDescriptor & {
  schema: Schema;
  run(parsedArguments: z.output<Schema>, context: ToolContext): string | Promise<string>;
}): Tool {
  return {
    ...descriptor,
    getParameters: () => toPortableSchema(schema),
    async run(rawArguments, context) {
      const parsed = schema.safeParse(omitBlankArguments(rawArguments ?? {}));
      if (!parsed.success)
        throw new ToolError(`Invalid arguments.\n${z.prettifyError(parsed.error)}`);
      return run(parsed.data, context);
    },
  };
}
