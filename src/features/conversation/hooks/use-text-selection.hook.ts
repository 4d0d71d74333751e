import { useState } from 'react';

interface Selection {
  start: number;
  end: number;
}

interface TextSelection {
  selection: Selection;
  /** The input controls its own selection, except directly after `moveCursor`. */
  isControlled: boolean;
  moveCursor: (index: number) => void;
  /** Returns control to the input, and stores the selection if it has reported one. */
  recordSelection: (reportedSelection?: Selection) => void;
}

/** Tracks an input's selection. A new `textId` means that the text was replaced, and moves the cursor to its end. */
export function useTextSelection(textId: string | undefined, textLength: number): TextSelection {
  const [selection, setSelection] = useState({ start: textLength, end: textLength });
  const [isControlled, setIsControlled] = useState(true);
  const [previousTextId, setPreviousTextId] = useState(textId);

  function moveCursor(index: number): void {
    setSelection({ start: index, end: index });
    setIsControlled(true);
  }

  function recordSelection(reportedSelection?: Selection): void {
    if (reportedSelection !== undefined) setSelection(reportedSelection);
    setIsControlled(false);
  }

  if (textId !== previousTextId) {
    setPreviousTextId(textId);
    moveCursor(textLength);
  }

  return { selection, isControlled, moveCursor, recordSelection };
}
