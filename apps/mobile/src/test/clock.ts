/** Sets the wall clock, which then runs on. Jest's fake one lags on a busy machine. */
export function setClock(to: Date): void {
  const RealDate = Date;
  const shift = to.getTime() - RealDate.now();
  const now = () => RealDate.now() + shift;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, given, kind) =>
      Reflect.construct(target, given.length > 0 ? given : [now()], kind),
    get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
  });
}
