import { usePlanTrip } from '@/features/plan-trip';
import { useAppNavigation } from '@/shared/navigation';

/** Returns a function that plans the draft again and shows the progress on Route Results. */
export function useReplan(): () => void {
  const { startPlanning } = usePlanTrip();
  const navigation = useAppNavigation();
  return () => {
    startPlanning();
    navigation.popTo('RouteResults');
  };
}
