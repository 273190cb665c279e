import { child, childNumber, children, numberAttribute, type XmlElement } from '@/lib/formats/ooxml/xml';
import { memoize } from '@/lib/utils/memoize';

import { type List, LIST_LEVELS, type ListLevel } from '../lists';
import { childValue, isOn } from './properties';
import { ownStyle, type StyleSheet } from './styles';

function levelOf(lvl: XmlElement): ListLevel {
  const { run, paragraph } = ownStyle(lvl);
  const { tabs: _tabs, ...indents } = paragraph;
  return {
    start: childNumber(lvl, 'start') ?? 0,
    format: childValue(lvl, 'numFmt') ?? 'decimal',
    pattern: childValue(lvl, 'lvlText') ?? '',
    isLegal: isOn(child(lvl, 'isLgl')),
    restartsAfter: childNumber(lvl, 'lvlRestart'),
    run,
    paragraph: indents,
  };
}

const byNumber = (elements: XmlElement[], name: string) =>
  new Map(elements.map((element) => [numberAttribute(element, name), element]));

/** A document gathers hundreds of lists that nothing uses, so each is worked out when first asked for. */
export function listFinder(
  root: XmlElement | undefined,
  styles: StyleSheet,
): (id: number) => List | undefined {
  const definitions = byNumber(children(root, 'abstractNum'), 'abstractNumId');
  const instances = byNumber(children(root, 'num'), 'numId');
  const definitionIdOf = (id: number | undefined) => childNumber(instances.get(id), 'abstractNumId');

  function read(id: number): List | undefined {
    const ownId = definitionIdOf(id);
    if (id === 0 || ownId === undefined) return undefined;
    const linkedStyle = childValue(definitions.get(ownId), 'numStyleLink');
    const definitionId =
      (linkedStyle ? definitionIdOf(styles.get(linkedStyle).paragraph.listId) : ownId) ?? ownId;
    const defined = byNumber(children(definitions.get(definitionId), 'lvl'), 'ilvl');
    const overrides = byNumber(children(instances.get(id), 'lvlOverride'), 'ilvl');
    const depths = Array.from({ length: LIST_LEVELS }, (_, depth) => depth);
    return {
      definitionId,
      levels: depths.map((depth) => {
        const lvl = child(overrides.get(depth), 'lvl') ?? defined.get(depth);
        return lvl && levelOf(lvl);
      }),
      restarts: depths.map((depth) => childNumber(overrides.get(depth), 'startOverride')),
    };
  }

  return memoize(read);
}
