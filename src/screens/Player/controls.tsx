/** The single controls that the players arrange. */
import { StyleSheet, View } from 'react-native';

import { useIsPaused, useOpenSession, useSessionActions } from './sessionHooks';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Touchable } from '../../components/ui/Touchable';
import { DURATION_CHOICES_MINUTES } from '../../data/exercises';
import { useSetting } from '../../hooks/useSetting';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

const TOGGLE_SIZE = 52;
const DURATION_OPTIONS = DURATION_CHOICES_MINUTES.map((value) => ({
  value,
  label: `${value} min`,
}));

const CUE_TOGGLES: Record<'haptics' | 'sound', { label: string; icon: IconName }> = {
  haptics: { label: 'Haptics', icon: 'pulse' },
  sound: { label: 'Sound', icon: 'volume-medium-outline' },
};

export function CueToggle({
  setting,
  size = TOGGLE_SIZE,
}: {
  setting: keyof typeof CUE_TOGGLES;
  size?: number;
}) {
  const palette = usePalette();
  const [isOn, setIsOn] = useSetting(setting);
  const { label, icon } = CUE_TOGGLES[setting];
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => setIsOn(!isOn)}
      style={[
        styles.toggle,
        { width: size, height: size, backgroundColor: palette.surfaceVariant },
      ]}
    >
      <Icon name={icon} color={isOn ? 'primary' : 'onSurfaceVariant'} />
      {!isOn && <View style={[styles.slash, { backgroundColor: palette.onSurfaceVariant }]} />}
    </Touchable>
  );
}

export function PauseButton({ size, isPrimary }: { size: number; isPrimary: boolean }) {
  const isPaused = useIsPaused();
  const { pause, resume } = useSessionActions();
  return (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? 'Resume' : 'Pause'}
      size={size}
      isPrimary={isPrimary || isPaused}
      onPress={isPaused ? resume : pause}
    />
  );
}

export function DurationPicker() {
  const durationMinutes = useOpenSession(({ options }) => options.durationMinutes);
  const { setOptions } = useSessionActions();
  return (
    <SegmentedControl
      label="Duration"
      options={DURATION_OPTIONS}
      value={durationMinutes}
      onChange={(minutes) => setOptions({ durationMinutes: minutes })}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  slash: { position: 'absolute', width: 28, height: 1.5, transform: [{ rotate: '45deg' }] },
});
