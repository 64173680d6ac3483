/** How a session is felt and heard. */
import { ListGroup } from '../../components/ui/ListGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSetting } from '../../hooks/useSetting';

export function SessionSection() {
  const [haptics, setHaptics] = useSetting('haptics');
  const [sound, setSound] = useSetting('sound');
  const [mixesWithMusic, setMixesWithMusic] = useSetting('mixesWithMusic');
  const [spokenPrompts, setSpokenPrompts] = useSetting('spokenPrompts');
  return (
    <ListGroup title="Sessions">
      <SwitchRow
        icon="pulse-outline"
        title="Haptics"
        subtitle="Feel each breath in your hand"
        value={haptics}
        onChange={setHaptics}
      />
      <SwitchRow
        icon="volume-medium-outline"
        title="Sound"
        subtitle="Soft tones that mark the pace"
        value={sound}
        onChange={setSound}
      />
      <SwitchRow
        icon="musical-notes-outline"
        title="Play over my music"
        subtitle="Your music keeps playing, but cues may stop when the screen locks"
        value={mixesWithMusic}
        onChange={setMixesWithMusic}
      />
      <SwitchRow
        icon="chatbubble-ellipses-outline"
        title="Spoken prompts"
        subtitle="Guided steps are read aloud"
        value={spokenPrompts}
        onChange={setSpokenPrompts}
      />
    </ListGroup>
  );
}
