async function openShareSheet(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}

export const shareText = 'share' in navigator ? openShareSheet : null;
