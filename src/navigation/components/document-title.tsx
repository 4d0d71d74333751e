import type { TabName } from '../routes.types';

export interface DocumentTitleProps {
  tabName: TabName;
}

/** Only a browser has a document title. */
export function DocumentTitle(_props: DocumentTitleProps): null {
  return null;
}
