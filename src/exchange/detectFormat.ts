import type { Refusal } from './refusal';
import { EXCHANGE_NAMESPACE } from './schema/exchangeSchema';
import { findChild, isArchiMateNamespace, type XmlNode } from './xml/xmlNode';

export type FileFormat = 'version3' | 'unofficialNamespace' | 'version2' | 'native';

const NATIVE_NAMESPACE = /(archimatetool\.com|bolton\.ac\.uk)\/archimate/;
const VERSION_2_NAMESPACE = /opengroup\.org\/xsd\/archimate\/?(_v2p1|2\.1\/?)?$/;
const VERSION_4_NAMESPACE = /opengroup\.org\/xsd\/archimate\/4/;

/** The default namespace, or a prefixed one, whichever names ArchiMate. */
function findNamespace({ attributes }: XmlNode): string {
  const namespaces = Object.keys(attributes)
    .filter((name) => name.startsWith('xmlns'))
    .sort()
    .map((name) => attributes[name] ?? '');
  return namespaces.find(isArchiMateNamespace) ?? attributes.xmlns ?? '';
}

export function detectFormat(root: XmlNode): { format: FileFormat } | { refusal: Refusal } {
  const namespace = findNamespace(root);
  if (namespace && !isArchiMateNamespace(namespace))
    return { refusal: { code: 'foreignNamespace', namespace } };
  if (VERSION_4_NAMESPACE.test(namespace)) return { refusal: { code: 'version4' } };

  // Generated files mix the namespace of one format with the tags of the other. The tags decide.
  const isNative = NATIVE_NAMESPACE.test(namespace) || findChild(root, 'folder');
  if (isNative && !findChild(root, 'elements')) return { format: 'native' };
  if (VERSION_2_NAMESPACE.test(namespace)) return { format: 'version2' };
  return { format: namespace === EXCHANGE_NAMESPACE ? 'version3' : 'unofficialNamespace' };
}
