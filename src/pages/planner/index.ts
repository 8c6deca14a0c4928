export const PlannerPage = (): null => null;
