/** The journal lock's switch. It moves only after the phone's check has passed. */
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAppStore } from '../../hooks/appContext';
import { selectIsLockEnabled } from '../../stores/journal/journalLockStore';

export function JournalLockRow() {
  const isLockEnabled = useAppStore('settings', selectIsLockEnabled);
  const setLockEnabled = useAppStore('journalLock', (state) => state.setLockEnabled);
  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="Journal lock"
      subtitle="Opens with your face, fingerprint or passcode"
      value={isLockEnabled}
      onChange={(isEnabled) => void setLockEnabled(isEnabled)}
    />
  );
}
