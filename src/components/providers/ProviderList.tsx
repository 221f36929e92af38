import { useStore } from 'zustand';

import { PROVIDER_LABELS } from '../../api/providerCatalog';
import { useStores } from '../../context/appContext';
import { CLOUD_KINDS, type ProviderKind } from '../../services/providerConfig';
import { Badge } from '../ui/Badge';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { describeDeviceStatus, describeServerStatus } from './providerWording';

interface ProviderListProps {
  /** Undefined where a row opens its own page. */
  selectedKind: ProviderKind | undefined;
  unsavedKinds: readonly ProviderKind[];
  onSelect(kind: ProviderKind): void;
}

export function ProviderList({ selectedKind, unsavedKinds, onSelect }: ProviderListProps) {
  const { providers, deviceLlms } = useStores();
  const { configs, kindsWithKey } = useStore(providers);
  const deviceStatus = useStore(deviceLlms, ({ llms }) => describeDeviceStatus(llms));

  function renderRow(kind: ProviderKind, icon: 'cloud' | 'server' | 'tablet-landscape') {
    const config = configs.find((candidate) => candidate.kind === kind);
    const isSelected = kind === selectedKind;
    const savedStatus =
      kind === 'onDevice'
        ? deviceStatus
        : describeServerStatus(config, kindsWithKey.includes(kind));
    const status = unsavedKinds.includes(kind) ? 'Unsaved changes' : savedStatus;
    return (
      <ListRow
        key={kind}
        title={PROVIDER_LABELS[kind]}
        detail={status}
        lineCount={0}
        aria-label={`${PROVIDER_LABELS[kind]}, ${status}${config?.active ? ', in use' : ''}`}
        isSelected={isSelected}
        onPress={() => onSelect(kind)}
        leading={<Icon name={isSelected ? icon : `${icon}-outline`} size={22} color="mutedText" />}
        trailing={
          <>
            {config?.active && <Badge label="In use" isAccented />}
            {!selectedKind && <Icon name="chevron-forward" size={16} color="mutedText" />}
          </>
        }
      />
    );
  }

  return (
    <>
      <Section title="Cloud">
        <RowGroup>{CLOUD_KINDS.map((kind) => renderRow(kind, 'cloud'))}</RowGroup>
      </Section>
      <Section title="Private">
        <RowGroup>
          {renderRow('ollama', 'server')}
          {renderRow('onDevice', 'tablet-landscape')}
        </RowGroup>
      </Section>
    </>
  );
}
