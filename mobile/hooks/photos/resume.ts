export function useResumeAfterCamera(): void {}
