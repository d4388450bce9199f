/** Android's back button reaches an open modal by itself, and iOS has none. */
export const interceptBack: (close: () => void) => (() => void) | undefined = () => undefined;
