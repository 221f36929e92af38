import type { Element, Folder, Relationship, Specialization } from '../../../model/records';
import { isJunctionType, type ElementType } from '../../../notation/elementTypes';
import type { RelationshipType } from '../../../notation/relationshipTypes';
import { decodeIndex, encodeIndex, type Codec, type ArchiSettings } from './codec';

export type Texts = Pick<Folder, 'name' | 'description'>;
type RelationshipFields = Texts &
  Pick<Relationship, 'type' | 'accessType' | 'influenceModifier' | 'isDirected'>;

/** By Archi's number, whose default is 0. */
export const ACCESS_TYPES_BY_CODE = ['write', 'read', 'access', 'readWrite'] as const;

export function decodeTexts({ name = '', documentation = '' }: ArchiSettings): Texts {
  return { name, description: documentation };
}

export function encodeTexts({ name, description }: Texts): ArchiSettings {
  return { name: name || undefined, documentation: description || undefined };
}

export const FOLDER_CODEC: Codec<Texts> = { decode: decodeTexts, encode: encodeTexts };

export const MODEL_CODEC: Codec<Texts> = {
  decode: ({ name = '', purpose = '' }) => ({ name, description: purpose }),
  encode: ({ name, description }) => ({ name, purpose: description || undefined }),
};

export const SPECIALIZATION_CODEC: Codec<Pick<Specialization, 'name' | 'imageId'>> = {
  decode: ({ name = '', imagePath }) => ({ name, imageId: imagePath || undefined }),
  encode: ({ name, imageId }) => ({ name: name || undefined, imagePath: imageId }),
};

/** Archi has one junction class, whose kind is the setting `type`. */
export function createElementCodec(type: ElementType): Codec<Texts & Pick<Element, 'type'>> {
  return {
    decode: (settings) => ({
      ...decodeTexts(settings),
      type: isJunctionType(type) && settings.type === 'or' ? 'OrJunction' : type,
    }),
    encode: (fields) => ({
      ...encodeTexts(fields),
      type: fields.type === 'OrJunction' ? 'or' : undefined,
    }),
  };
}

export function createRelationshipCodec(type: RelationshipType): Codec<RelationshipFields> {
  return {
    decode(settings) {
      const fields: RelationshipFields = { ...decodeTexts(settings), type };
      if (type === 'access')
        fields.accessType = decodeIndex(ACCESS_TYPES_BY_CODE, settings.accessType) ?? 'write';
      if (type === 'influence' && settings.strength) fields.influenceModifier = settings.strength;
      if (type === 'association' && settings.directed === 'true') fields.isDirected = true;
      return fields;
    },
    encode(fields) {
      const settings = encodeTexts(fields);
      if (type === 'access')
        settings.accessType = encodeIndex(
          ACCESS_TYPES_BY_CODE,
          fields.accessType ?? 'access',
          'write',
        );
      if (type === 'influence') settings.strength = fields.influenceModifier || undefined;
      if (type === 'association' && fields.isDirected) settings.directed = 'true';
      return settings;
    },
  };
}
