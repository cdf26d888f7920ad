import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';

export function KeywordsScreen(): ReactElement {
  return <ScreenHeader title="Keywords" />;
}
