// The part of CSS that exported documents use: rules for elements, classes and ids, inside one another.
import { MAX_CSS_RULES_PER_NAME } from '@/constants/html-limits';

/** In the order in which they apply. */
export type Declarations = [property: string, value: string][];

export interface StyledElement {
  tag: string;
  id: string | undefined;
  classes: string[];
  parent: StyledElement | undefined;
}

type Compound = Omit<StyledElement, 'parent'>;

interface Rule {
  /** The element itself, then each ancestor that it needs. */
  compounds: Compound[];
  priority: number;
  declarations: Declarations;
}

const CHARACTERS_PER_STEP = 16_384;
const FURTHEST_ANCESTOR = 32;
const DECLARATION = /([\w-]+)\s*:((?:"(?:\\.|[^"\\])*"|'[^']*'|\\.|[^;])*)|[\w-]+/g;
const LONGEST_DECLARATIONS = 4096;

export function parseDeclarations(css: string): Declarations {
  const declarations: Declarations = [];
  for (const [, property, value = ''] of css.slice(0, LONGEST_DECLARATIONS).matchAll(DECLARATION)) {
    if (property) declarations.push([property.toLowerCase(), value.replace(/!\s*important/i, '').trim()]);
  }
  return declarations;
}

function parseCompound(text: string): Compound {
  const names = text.match(/[.#]?[^.#]+/g) ?? [];
  const marked = (mark: string) => names.filter((name) => name[0] === mark).map((name) => name.slice(1));
  return { tag: /^[\w-]*/.exec(text)![0], id: marked('#')[0], classes: marked('.') };
}

const matches = ({ tag, id, classes }: Compound, element: StyledElement) =>
  (!tag || tag === element.tag) &&
  (!id || id === element.id) &&
  classes.every((name) => element.classes.includes(name));

function applies({ compounds }: Rule, element: StyledElement): boolean {
  if (!matches(compounds[0]!, element)) return false;
  let found = 1;
  let ancestor = element.parent;
  for (let step = 0; ancestor && found < compounds.length && step < FURTHEST_ANCESTOR; step++) {
    if (matches(compounds[found]!, ancestor)) found++;
    ancestor = ancestor.parent;
  }
  return found === compounds.length;
}

export class StyleSheet {
  /** The ids that any rule names. Other ids make no difference to an element's style. */
  readonly ids = new Set<string>();
  private readonly rulesByName = new Map<string, Rule[]>();
  private ruleCount = 0;

  /** Skips what is inside `@media`, `@page` and the like, and selectors of other kinds. Pauses as it goes. */
  *add(css: string): Generator<void, void> {
    let depth = 0;
    let selectors = '';
    let pausedAt = 0;
    const bare = css.replace(/\/\*[^]*?(\*\/|$)|<!--|-->/g, '');
    for (const { 1: text = '', 2: brace, index } of bare.matchAll(/([^{}]*)([{}]|$)/g)) {
      if (index - pausedAt >= CHARACTERS_PER_STEP) {
        pausedAt = index;
        yield;
      }
      if (brace === '{' && depth++ === 0) selectors = text.slice(text.lastIndexOf(';') + 1);
      if (brace !== '}' || depth === 0 || --depth > 0 || selectors.includes('@')) continue;
      const declarations = parseDeclarations(text);
      for (const selector of selectors.toLowerCase().split(',')) this.addRule(selector.trim(), declarations);
    }
  }

  declarationsFor(element: StyledElement): Declarations {
    const names = ['', element.tag, `#${element.id}`, ...element.classes.map((name) => `.${name}`)];
    return names
      .flatMap((name) => this.rulesByName.get(name) ?? [])
      .filter((rule) => applies(rule, element))
      .sort((a, b) => a.priority - b.priority)
      .flatMap((rule) => rule.declarations);
  }

  private addRule(selector: string, declarations: Declarations): void {
    if (!/^[\w\s.#>*-]+$/.test(selector)) return;
    const compounds = selector
      .split(/[\s>]+/)
      .map(parseCompound)
      .reverse();
    let specificity = 0;
    for (const { tag, id, classes } of compounds) {
      specificity += (id ? 10_000 : 0) + classes.length * 100 + (tag ? 1 : 0);
      if (id) this.ids.add(id);
    }
    const { tag, id, classes } = compounds[0]!;
    const name = id ? `#${id}` : classes[0] ? `.${classes[0]}` : tag;
    const rules = this.rulesByName.get(name) ?? [];
    if (rules.length >= MAX_CSS_RULES_PER_NAME) return;
    rules.push({ compounds, priority: specificity * 1e7 + this.ruleCount++, declarations });
    this.rulesByName.set(name, rules);
  }
}
