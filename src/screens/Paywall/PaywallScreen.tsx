/** Offers premium, and continues to what the user had tapped once it is active. */
import { PremiumOffer } from './PremiumOffer';
import { PremiumUnlocked } from './PremiumUnlocked';
import { useDestination } from './useDestination';
import { useActivePlan } from '../../hooks/useActivePlan';
import { PaletteContext } from '../../theme/PaletteContext';
import { PLAYER_PALETTE } from '../../theme/palettes';
import type { RootScreenProps } from '../../types/navigation';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>) {
  const activePlan = useActivePlan();
  const destination = useDestination(route.params?.destination);
  return (
    <PaletteContext value={PLAYER_PALETTE}>
      {activePlan ? (
        <PremiumUnlocked planDescription={activePlan} onContinue={destination.open} />
      ) : (
        <PremiumOffer destinationTitle={destination.title} />
      )}
    </PaletteContext>
  );
}
