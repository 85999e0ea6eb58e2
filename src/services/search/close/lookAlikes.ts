import { groupBy } from 'es-toolkit';

// Characters are folded, so each group also covers the shapes of its capitals.

/** Characters of different scripts that are drawn the same. */
const HOMOGLYPH_GROUPS = `aаα bвβ cс eеε hнη iіι jј kкκ mмμ nν oоο pрρ sѕ tтτ xхχ yуυ zζ
  гγ пπ фφ 一ー 口ロ 力カ 工エ 二ニ 夕タ 卜ト 八ハ へヘ`;

/** Characters that are nearly the same in many typefaces. The index treats them as equal. */
const LOOK_ALIKE_GROUPS = 'o0 il1 s5 b8 z2 3з 6б';

/** Characters that differ by about one stroke. These groups may overlap. */
const SIMILAR_GROUPS = `mnh ceo oad0q uvy tif1 t7 g69 gq ef pf rk gc b6 b3 s8 ou nr ij
  нип лп шщ`.split(/\s+/);

type Resemblance = 'same' | 'homoglyph' | 'lookAlike' | 'similar' | 'different';

function mapToFirstOfGroup(groups: string): ReadonlyMap<string, string> {
  return new Map(
    groups.split(/\s+/).flatMap((group) => [...group].map((character) => [character, group[0]])),
  );
}

const GLYPHS = mapToFirstOfGroup(HOMOGLYPH_GROUPS);
const GLYPH_SHAPES = mapToFirstOfGroup(LOOK_ALIKE_GROUPS);
const SHAPES: ReadonlyMap<string, string> = new Map([
  ...GLYPH_SHAPES,
  ...Array.from(
    GLYPHS,
    ([character, glyph]) => [character, GLYPH_SHAPES.get(glyph) ?? glyph] as const,
  ),
]);
const CHARACTERS_BY_SHAPE = groupBy([...SHAPES.keys()], getShape);

/** The character that represents `character`, its homoglyphs and its look-alikes. */
export function getShape(character: string): string {
  return SHAPES.get(character) ?? character;
}

export function listSameShapeCharacters(character: string): string[] {
  return CHARACTERS_BY_SHAPE[getShape(character)] ?? [character];
}

export function getResemblance(first: string, second: string): Resemblance {
  if (first === second) return 'same';
  if ((GLYPHS.get(first) ?? first) === (GLYPHS.get(second) ?? second)) return 'homoglyph';
  if (getShape(first) === getShape(second)) return 'lookAlike';
  const isSimilar = SIMILAR_GROUPS.some((group) => group.includes(first) && group.includes(second));
  return isSimilar ? 'similar' : 'different';
}
