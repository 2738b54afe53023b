/** Remembers what `build` made for each object, for as long as that object lives. */
export function oncePer<Owner extends object, Made>(build: (owner: Owner) => Made) {
  const built = new WeakMap<Owner, Made>();
  return (owner: Owner): Made => {
    const made = built.get(owner) ?? build(owner);
    built.set(owner, made);
    return made;
  };
}
