import type { ElementType } from '../../../notation/elementTypes';
import type { VersionRules } from '../archiVersion';
import type { ArchiNodeType } from '../nodeTypes';
import { omitUndefined, type Codec, type ArchiSettings } from './codec';
import { LINE_CODEC, RELATIONSHIP_CONNECTION_CODEC } from './connectionCodec';
import { createNodeCodec, type CodedViewItemFields } from './nodeCodec';

/** The codecs of one file. Their results are shared between items, and must not be mutated. */
export interface ViewItemCodecs {
  getNodeCodec(
    type: ArchiNodeType,
    elementType: ElementType | undefined,
  ): Codec<CodedViewItemFields>;
  line: Codec<CodedViewItemFields>;
  relationshipConnection: Codec<CodedViewItemFields>;
}

function memoizeByJson<Input, Output>(convert: (input: Input) => Output): (input: Input) => Output {
  const outputs = new Map<string, Output>();
  return (input) => {
    const key = JSON.stringify(input);
    let output = outputs.get(key);
    if (output === undefined) outputs.set(key, (output = convert(input)));
    return output;
  };
}

/** A model's thousands of shapes have few distinct looks, so each is converted once. */
function memoizeCodec({ decode, encode }: Codec<CodedViewItemFields>): Codec<CodedViewItemFields> {
  return {
    decode: memoizeByJson(decode),
    encode: memoizeByJson((fields: CodedViewItemFields): ArchiSettings =>
      omitUndefined(encode(fields)),
    ),
  };
}

export function createViewItemCodecs(rules: VersionRules): ViewItemCodecs {
  const nodeCodecs = new Map<ArchiNodeType | ElementType, Codec<CodedViewItemFields>>();
  return {
    getNodeCodec(type, elementType) {
      let codec = nodeCodecs.get(elementType ?? type);
      if (!codec) {
        codec = memoizeCodec(createNodeCodec(type, elementType, rules));
        nodeCodecs.set(elementType ?? type, codec);
      }
      return codec;
    },
    line: memoizeCodec(LINE_CODEC),
    relationshipConnection: memoizeCodec(RELATIONSHIP_CONNECTION_CODEC),
  };
}
