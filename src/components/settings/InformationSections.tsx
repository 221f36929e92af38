import { version } from '../../../package.json';
import { Logo } from '../shell/Brand';
import { RowGroup } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const PRIVACY_FACTS: readonly { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'shield-checkmark-outline',
    title: 'No account, no tracking',
    detail: 'Lintel has no server, sends no analytics and collects no data.',
  },
  {
    icon: 'tablet-portrait-outline',
    title: 'Your canvases stay on this device',
    detail: "Saved canvases are part of the device's own backup.",
  },
  {
    icon: 'sparkles-outline',
    title: 'Prompts go only to the provider you choose',
    detail:
      "They include the parts of the model that the agent reads. API keys stay in this device's secure store.",
  },
  {
    icon: 'mic-outline',
    title: 'Speech is recognised on this device',
    detail: "Where the device can't do that, Lintel asks first. Typing always works.",
  },
];

export function PrivacySection() {
  return (
    <Section title="Privacy">
      <RowGroup>
        {PRIVACY_FACTS.map(({ icon, ...texts }) => (
          <ListRow
            key={icon}
            {...texts}
            lineCount={0}
            leading={<Icon name={icon} size={22} color="mutedText" />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface AboutSectionProps {
  onShowLog(): void;
  onShowLicenses(): void;
}

export function AboutSection({ onShowLog, onShowLicenses }: AboutSectionProps) {
  return (
    <Section title="About">
      <RowGroup>
        <ListRow title="Lintel" detail={`Version ${version}`} leading={<Logo />} />
        <ListRow
          title="Not a certified ArchiMate tool"
          detail="Lintel follows the ArchiMate 3.2 notation, but is not certified by The Open Group. ArchiMate is a registered trademark of The Open Group."
          lineCount={0}
        />
        <ListRow
          title="Problem log"
          onPress={onShowLog}
          trailing={<Icon name="chevron-forward" size={16} color="mutedText" />}
        />
        <ListRow
          title="Licences"
          onPress={onShowLicenses}
          trailing={<Icon name="chevron-forward" size={16} color="mutedText" />}
        />
      </RowGroup>
    </Section>
  );
}
