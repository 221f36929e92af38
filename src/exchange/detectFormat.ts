import { RefusalError } from './refusal';
import { EXCHANGE_NAMESPACE } from './schema/exchangeSchema';
import { findChild, isArchiMateNamespace, type XmlNode } from './xml/xmlNode';

export type DetectedFormat = 'version3' | 'unofficialNamespace' | 'version2' | 'archi';

const ARCHI_NAMESPACE = /(archimatetool\.com|bolton\.ac\.uk)\/archimate/;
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

export function detectFormat(root: XmlNode): DetectedFormat {
  const namespace = findNamespace(root);
  if (namespace && !isArchiMateNamespace(namespace))
    throw new RefusalError({ code: 'foreignNamespace', namespace });
  if (VERSION_4_NAMESPACE.test(namespace)) throw new RefusalError({ code: 'version4' });

  // Generated files mix the namespace of one format with the tags of the other. The tags decide.
  const isArchi = ARCHI_NAMESPACE.test(namespace) || findChild(root, 'folder');
  if (isArchi && !findChild(root, 'elements')) return 'archi';
  if (VERSION_2_NAMESPACE.test(namespace)) return 'version2';
  return namespace === EXCHANGE_NAMESPACE ? 'version3' : 'unofficialNamespace';
}
