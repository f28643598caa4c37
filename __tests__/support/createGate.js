/** Returns `{ promise, open }`. A stand-in awaits `promise` to stay pending until `open()`. */
export function createGate() {
  let open;
  const promise = new Promise((resolve) => {
    open = resolve;
  });
  return { promise, open };
}
