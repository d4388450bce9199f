export function tapFeedback(): void {}

export function savedFeedback(): void {
  navigator.vibrate?.(30);
}
