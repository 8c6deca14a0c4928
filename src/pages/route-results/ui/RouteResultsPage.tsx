import type { ReactElement } from 'react';

import { useResultsView } from '../model/useResultsView';
import { ResultsLayout } from './ResultsLayout';

export function RouteResultsPage(): ReactElement | null {
  const view = useResultsView();
  return view && <ResultsLayout view={view} />;
}
