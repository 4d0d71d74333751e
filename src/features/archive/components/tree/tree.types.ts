import type { FolderSelection } from '../../archive.types';

export interface SelectionProps {
  /** What is open beside the list. */
  selection?: Partial<FolderSelection>;
  onSelect: (selection: FolderSelection) => void;
}
