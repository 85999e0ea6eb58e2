// Characters are folded, so a group also covers the shapes of its capitals.
const LOOK_ALIKE_GROUPS = ['o0', 'il1', 's5', 'b8', 'z2'];

const SHAPES: ReadonlyMap<string, string> = new Map(
  LOOK_ALIKE_GROUPS.flatMap((group) => [...group].map((character) => [character, group[0]])),
);

/** The character that represents `character` and all its look-alikes. */
export function getShape(character: string): string {
  return SHAPES.get(character) ?? character;
}
