/** Collects the events of one streamed reply into the body that an unstreamed request returns. */
export interface ReplyStream {
  /** Returns the text that `event` adds to the reply. Throws a ZodError for an unexpected shape. */
  addEvent(event: unknown): string;
  /** Undefined until the event that ends the reply has arrived. */
  getBody(): unknown;
}
