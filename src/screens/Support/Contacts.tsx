/** The crisis lines and emergency number of a region, or general advice without one. */
import { Platform } from 'react-native';

import { ContactButton } from './ContactButton';
import { ContactCard } from './ContactCard';
import { Text } from '../../components/ui/Text';
import {
  type CrisisLine,
  HELPLINE_DIRECTORY_HOST,
  type SupportRegion,
} from '../../data/crisisLines';
import { createCallUrl, createTextUrl } from '../../rules/crisisLines';

const TALK_EYEBROW = 'Talk to someone';
const DANGER_EYEBROW = 'In danger right now?';

function CallButton({ number, variant }: { number: string; variant: 'primary' | 'destructive' }) {
  return (
    <ContactButton
      label={`Call ${number}`}
      icon="call"
      variant={variant}
      url={createCallUrl(number)}
      failureMessage={`The call didn’t start. You can dial ${number} from any phone.`}
    />
  );
}

function TextButton({ line }: { line: CrisisLine }) {
  const recipient = line.keyword ? `${line.keyword} to ${line.number}` : line.number;
  return (
    <ContactButton
      label={`Text ${recipient}`}
      icon="chatbubble"
      variant="secondary"
      url={createTextUrl(line, Platform.OS)}
      failureMessage={`Your messages didn’t open. You can text ${recipient} from any phone.`}
    />
  );
}

function GeneralContacts() {
  return (
    <>
      <ContactCard eyebrow={DANGER_EYEBROW} title="Call your local emergency number" />
      <ContactCard eyebrow={TALK_EYEBROW} title="Find a helpline near you">
        <Text variant="caption" color="onSurfaceVariant">
          {HELPLINE_DIRECTORY_HOST} lists them by country.
        </Text>
        <ContactButton
          label="Open the site"
          icon="globe-outline"
          variant="primary"
          url={`https://${HELPLINE_DIRECTORY_HOST}`}
          failureMessage={`The page didn’t open. You can visit ${HELPLINE_DIRECTORY_HOST} in any browser.`}
        />
      </ContactCard>
    </>
  );
}

interface ContactsProps {
  region: SupportRegion | undefined;
}

export function Contacts({ region }: ContactsProps) {
  if (!region) return <GeneralContacts />;
  const { callLine, textLine, emergencyNumber } = region;
  return (
    <>
      <ContactCard eyebrow={TALK_EYEBROW} title={callLine.name}>
        <CallButton number={callLine.number} variant="primary" />
        {textLine?.name === callLine.name && <TextButton line={textLine} />}
      </ContactCard>
      {textLine && textLine.name !== callLine.name && (
        <ContactCard eyebrow="Easier to text?" title={textLine.name}>
          <TextButton line={textLine} />
        </ContactCard>
      )}
      <ContactCard eyebrow={DANGER_EYEBROW} title="Emergency services">
        <CallButton number={emergencyNumber} variant="destructive" />
      </ContactCard>
    </>
  );
}
