export function runConcurrently<Result>(callCount: number, callback: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => callback(index)));
}
