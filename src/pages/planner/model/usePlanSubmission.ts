import { usePlanTrip } from '@/features/plan-trip';
import { useAppNavigation } from '@/shared/navigation';

/** Returns the handler that starts a plan and opens Route Results, which shows its progress. */
export function usePlanSubmission(): () => void {
  const navigation = useAppNavigation();
  const { startPlanning } = usePlanTrip();
  return () => {
    // A second tap during the transition would restart the plan.
    if (!navigation.isFocused()) return;
    startPlanning();
    navigation.navigate('RouteResults');
  };
}
